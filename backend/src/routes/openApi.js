import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

/** Serves `/openapi.json`, generated from the schemas of the routes that are added after it. */
export async function addOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'HOV Declare API', version: '1' },
      servers: [{ url: '/', description: 'The server that this document came from' }],
      components: {
        securitySchemes: {
          session: bearer('The token from registering or signing in'),
          backOfficeKey: bearer('BACK_OFFICE_KEY'),
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
