import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@regulars/core/api/api-error.ts';
import { changeSchema } from '@regulars/core/sync/sync-routes.ts';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Settings } from '../settings.ts';

/** The `response` schema of a route that answers 204. */
export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

/** Returns the `response` schema of a route that answers with a file or a page. */
export function describeFileResponse(contentType: string): object {
  return { 200: { description: 'The content', content: { [contentType]: { schema: z.string() } } } };
}

/** A route's `params` schema lists only the parameters that it constrains. */
function describePathParams(url: string, params: unknown): z.ZodObject {
  const names = url.match(/(?<=:)\w+/g) ?? [];
  const constraints = params instanceof z.ZodObject ? params.shape : {};
  return z.object({ ...Object.fromEntries(names.map((name) => [name, z.string()])), ...constraints });
}

/** Adds what all routes share: path parameters, authentication and the error body. */
const describeRoute: SwaggerTransform = (input) => {
  const { schema = {}, url, route } = input;
  return jsonSchemaTransform({
    ...input,
    url: url.replace(/\/$/, ''),
    schema: {
      ...schema,
      params: describePathParams(url, schema.params),
      security: route.config?.isPublic ? [] : [{ session: [] }],
      response: { default: errorResponseSchema.describe('An error'), ...(schema.response as object) },
    },
  });
};

export async function registerOpenApi(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Regulars', version: '1' },
      servers: [{ url: settings.PUBLIC_URL }],
      components: {
        schemas: { Change: z.toJSONSchema(changeSchema, { target: 'openapi-3.0', io: 'input' }) as object },
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
  });
  const schema = { summary: 'Get this OpenAPI document', response: { 200: z.looseObject({}) } };
  app.get('/openapi.json', { config: { isPublic: true }, schema }, () => app.swagger());
}
