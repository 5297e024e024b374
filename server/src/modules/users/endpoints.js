import {Type} from 'typebox';
import {
  getRequestOrigin,
  IdempotencyHeaders,
} from '../../http/request-origin.js';
import {IdParams, NoContent} from '../../http/schema-types.js';
import {addUser} from './add-user.js';
import {changeUser} from './change-user.js';
import {deliverCredential} from './deliver-credential.js';
import {removeUser} from './remove-user.js';
import {resetPassword} from './reset-password.js';
import {
  CreatedUser,
  Credential,
  ManagedUser,
  NewUser,
  User,
  UserChanges,
  UserListQuery,
  UserPage,
  UserRemoval,
} from './schemas.js';
import {signOutUser} from './sign-out-user.js';
import {getUser, listUsers} from './user-records.js';

const MANAGE_USERS = {access: ['users.manage']};

/** Logs who changed whose access. Names and addresses stay out of the log. */
function logAccessChange(request, message, {id, role, active, permissions}) {
  request.log.info(
    {actorId: request.user.id, userId: id, role, active, permissions},
    message,
  );
}

export async function userEndpoints(server) {
  for (const schema of [User, ManagedUser, Credential, CreatedUser]) {
    server.addSchema(schema);
  }

  server.get('/me', {
    config: {access: 'signedIn'},
    schema: {
      operationId: 'getProfile',
      summary: 'Returns the signed-in user with their effective permissions',
      response: {200: Type.Ref(User.$id)},
    },
    handler: request => request.user,
  });

  server.get('/users', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'listUsers',
      summary: 'Lists users by display name',
      querystring: UserListQuery,
      response: {200: UserPage},
    },
    handler: request => listUsers(server, request.query),
  });

  server.post('/users', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'addUser',
      summary: 'Creates a user and issues a temporary password',
      headers: IdempotencyHeaders,
      body: NewUser,
      response: {201: Type.Ref(CreatedUser.$id)},
    },
    async handler(request, reply) {
      const result = await addUser(
        server,
        request.body,
        getRequestOrigin(request),
      );
      logAccessChange(request, 'user created', result.user);
      reply.code(201);
      return {...result.user, ...(await deliverCredential(server, result))};
    },
  });

  server.get('/users/:id', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'getUser',
      summary: 'Returns a user',
      params: IdParams,
      response: {200: Type.Ref(ManagedUser.$id)},
    },
    handler: request => getUser(server.database, request.params.id),
  });

  server.patch('/users/:id', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'changeUser',
      summary: 'Changes a user; disabling revokes their sessions',
      params: IdParams,
      body: UserChanges,
      response: {200: Type.Ref(ManagedUser.$id)},
    },
    async handler(request) {
      const user = await changeUser(server, request.params.id, request.body);
      logAccessChange(request, 'user changed', user);
      return user;
    },
  });

  server.delete('/users/:id', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'removeUser',
      summary: 'Deletes a user, or disables one who has history',
      params: IdParams,
      response: {200: UserRemoval},
    },
    async handler(request) {
      const outcome = await removeUser(server, request.params.id);
      logAccessChange(request, `user ${outcome}`, request.params);
      return {outcome};
    },
  });

  server.post('/users/:id/reset-password', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'resetPassword',
      summary: "Issues a temporary password and revokes the user's sessions",
      params: IdParams,
      response: {200: Type.Ref(Credential.$id)},
    },
    async handler(request) {
      const result = await resetPassword(server, request.params.id);
      logAccessChange(request, 'password reset', request.params);
      return deliverCredential(server, result);
    },
  });

  server.post('/users/:id/revoke-sessions', {
    config: MANAGE_USERS,
    schema: {
      operationId: 'revokeUserSessions',
      summary: 'Signs a user out on every device',
      params: IdParams,
      response: {204: NoContent},
    },
    async handler(request, reply) {
      await signOutUser(server, request.params.id);
      logAccessChange(request, 'sessions revoked', request.params);
      return reply.code(204).send();
    },
  });
}
