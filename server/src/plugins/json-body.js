import fastifyPlugin from 'fastify-plugin';

/**
 * Treats an empty JSON body as an absent one. Many HTTP clients send the content
 * type with every request, including a DELETE or a POST that has no body.
 */
export const jsonBodyPlugin = fastifyPlugin(async server => {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, bodyText, done) =>
      bodyText === '' ? done(null) : parseJson(request, bodyText, done),
  );
});
