import {createRequire} from 'node:module';
import fastifySwagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import {ErrorResponse} from '../http/schema-types.js';

const packageJson = createRequire(import.meta.url)('../../package.json');

/** Adds what all endpoints share: the declared access and the error response. */
function describeEndpoint({schema, url, route}) {
  const {access} = route.config;
  const errorResponse = {description: 'Failure', $ref: ErrorResponse.$id};
  return {
    url,
    schema: {
      ...schema,
      tags: [url.split('/')[1]],
      security: access === 'public' ? [] : [{bearerAuth: []}],
      'x-access': access,
      response: {...schema?.response, default: errorResponse},
    },
  };
}

/** Collects the endpoint schemas for `server.swagger()`. */
export const openApiPlugin = fastifyPlugin(async server => {
  server.addSchema(ErrorResponse);
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Cratelane API', version: packageJson.version},
      components: {
        securitySchemes: {bearerAuth: {type: 'http', scheme: 'bearer'}},
      },
    },
    refResolver: {buildLocalReference: schema => schema.$id},
    transform: describeEndpoint,
  });
});
