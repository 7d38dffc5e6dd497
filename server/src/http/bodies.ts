import { limits, parseOrRefuse, refusal, withoutNulls } from '@standmark/domain';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** Checking a million wrong items one by one would take seconds, so they are counted first. */
function countListItems(value: unknown, depth = 1, before = 0) {
  if (typeof value !== 'object' || value === null) return before;
  if (depth > limits.jsonDepth) throw refusal('too_deep');
  let count = before + (Array.isArray(value) ? value.length : 0);
  if (count > limits.listItemsPerBody) throw refusal('too_large');
  for (const inner of Object.values(value)) count = countListItems(inner, depth + 1, count);
  return count;
}

/** A null field counts as left out, and so does an empty body of any stated type. */
export function checkBodies(server: FastifyInstance) {
  server.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length']))
      delete headers['content-type'];
    done();
  });
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (data: unknown) => {
    try {
      countListItems(data);
      const isObject = typeof data === 'object' && !Array.isArray(data);
      return { value: parseOrRefuse(schema, isObject ? withoutNulls(data ?? {}) : data) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas document the API. Checking a page of records against them would only cost time.
  server.setSerializerCompiler(() => (data) => JSON.stringify(data));
}
