import swagger, { type SwaggerTransform } from '@fastify/swagger';
import * as domain from '@standmark/domain';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPool } from '../db/connection';
import { addApi } from '../routes';
import type { Runtime } from '../runtime';
import { titleCase } from './changes';

const namedSchemas = {
  ...domain.recordSchemas,
  account: domain.account,
  error: domain.errorBody,
  id: domain.idSchema,
  day: domain.daySchema,
  instant: domain.recordSchemas.company.shape.createdAt,
  point: domain.pointSchema,
};
for (const [name, schema] of Object.entries(namedSchemas))
  z.globalRegistry.add(schema, { id: titleCase(name) });

const answer = (description: string, types: readonly string[], schema: z.ZodType) => ({
  description,
  content: Object.fromEntries(types.map((type) => [type, { schema }])),
});

const describeRoute: SwaggerTransform = (route) => {
  const { reply, documentedBody, produces = ['application/json'], ...schema } = route.schema ?? {};
  if (!reply || !schema.summary) throw new Error(`${route.url} needs a summary and a reply schema`);
  return jsonSchemaTransform({
    ...route,
    schema: {
      ...schema,
      body: documentedBody ?? schema.body,
      response: {
        200: answer('Done', produces, reply),
        default: answer('Refused or failed', ['application/json'], domain.errorBody),
      },
    },
  });
};

/** Each named schema comes in an input and an output form, of which most calls use one. */
function withoutUnused<Schema>(schemas: Record<string, Schema>, paths: unknown) {
  const namesIn = (part: unknown) =>
    JSON.stringify(part).match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
  const used = new Set(namesIn(paths));
  for (const name of used) for (const inner of namesIn(schemas[name])) used.add(inner);
  return Object.fromEntries(Object.entries(schemas).filter(([name]) => used.has(name)));
}

/** The API's OpenAPI document, from the schemas of its routes. */
export async function openApiDocument() {
  const server = Fastify();
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Standmark API',
        version: '1',
        description: 'api.md explains sync, conflicts and errors.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
  // No handler runs here, so the pool never connects and nothing else is needed.
  await addApi(server, { db: createPool('', console.error) } as Runtime);
  await server.ready();
  const document = server.swagger();
  if ('components' in document && document.components?.schemas)
    document.components.schemas = withoutUnused<object>(
      document.components.schemas,
      document.paths,
    );
  return document;
}
