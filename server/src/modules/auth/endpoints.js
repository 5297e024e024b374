import {Type} from 'typebox';
import {NoContent} from '../../http/schema-types.js';
import {changePassword} from './change-password.js';
import {rotateTokens} from './rotate-tokens.js';
import {
  PasswordChange,
  RefreshRequest,
  SignInRequest,
  TokenPair,
} from './schemas.js';
import {signIn} from './sign-in.js';
import {signOut} from './sign-out.js';

export async function authEndpoints(server) {
  server.addSchema(TokenPair);

  server.post('/auth/login', {
    config: {access: 'public'},
    schema: {
      operationId: 'signIn',
      summary: 'Starts a session',
      body: SignInRequest,
      response: {200: Type.Ref(TokenPair.$id)},
    },
    handler: request => signIn(server, request.body, request.ip),
  });

  server.post('/auth/refresh', {
    config: {access: 'public'},
    schema: {
      operationId: 'rotateTokens',
      summary: 'Exchanges a refresh token for a new pair of tokens',
      body: RefreshRequest,
      response: {200: Type.Ref(TokenPair.$id)},
    },
    handler: request => rotateTokens(server, request.body.refreshToken),
  });

  server.post('/auth/logout', {
    config: {access: 'signedIn'},
    schema: {
      operationId: 'signOut',
      summary: 'Revokes this session',
      response: {204: NoContent},
    },
    async handler(request, reply) {
      await signOut(server, request.user);
      return reply.code(204).send();
    },
  });

  server.post('/auth/change-password', {
    config: {access: 'signedIn'},
    schema: {
      operationId: 'changePassword',
      summary: "Replaces the user's password and revokes their other sessions",
      body: PasswordChange,
      response: {204: NoContent},
    },
    async handler({user, body, ip}, reply) {
      await changePassword(server, user, {...body, clientAddress: ip});
      return reply.code(204).send();
    },
  });
}
