import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { Api } from '../http/api';
import { requireSession } from '../http/authentication';
import { checkBodies } from '../http/bodies';
import { answerError } from '../http/errors';
import { countCalls, limitByAddress, limitByPerson } from '../http/rates';
import type { Runtime } from '../runtime';
import { changeRoutes } from './changes';
import { companyRoutes } from './companies';
import { importRoutes } from './imports';
import { photoRoutes } from './photos';
import { reportRoutes } from './reports';
import { publicRoutes, sessionRoutes } from './sessions';
import { syncRoutes } from './sync';

const signedInRoutes = [
  sessionRoutes,
  companyRoutes,
  changeRoutes,
  syncRoutes,
  photoRoutes,
  importRoutes,
  reportRoutes,
];

export async function addApi(server: FastifyInstance, runtime: Runtime) {
  checkBodies(server);
  server.setErrorHandler(answerError);
  await server.register(multipart);
  await countCalls(server);
  await server.register(async (everyCall) => {
    everyCall.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    await everyCall.register(async (api: Api) => {
      limitByAddress(api);
      publicRoutes(api, runtime);
    });
    await everyCall.register(async (api: Api) => {
      requireSession(api, runtime);
      limitByPerson(api);
      for (const addRoutes of signedInRoutes) addRoutes(api, runtime);
    });
  });
}
