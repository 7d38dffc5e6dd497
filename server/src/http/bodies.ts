import { limits, parseOrRefuse, refusal, withoutNulls } from '@standmark/domain';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** Checking a million wrong items one by one would take seconds, so they are counted first. */
function checkOutline(body: unknown) {
  let listItems = 0;
  function visit(value: unknown, depth: number) {
    if (typeof value !== 'object' || value === null) return;
    if (depth > limits.jsonDepth) throw refusal('too_deep');
    if (Array.isArray(value)) listItems += value.length;
    if (listItems > limits.listItemsPerBody) throw refusal('too_large');
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  }
  visit(body, 1);
}

/** A null field counts as left out, and so does an empty body of any stated type. */
export function checkBodies(server: FastifyInstance) {
  server.addHook('onRequest', async ({ raw: { headers } }) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length']))
      delete headers['content-type'];
  });
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (data: unknown) => {
    try {
      checkOutline(data);
      const isObject = typeof data === 'object' && !Array.isArray(data);
      return { value: parseOrRefuse(schema, isObject ? withoutNulls(data ?? {}) : data) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas document the API. Checking a page of records against them would only cost time.
  server.setSerializerCompiler(() => (data) => JSON.stringify(data));
}
