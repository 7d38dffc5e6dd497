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

const signedInRoutes = [sessionRoutes, companyRoutes, changeRoutes, syncRoutes, reportRoutes];
const uploadRoutes = [photoRoutes, importRoutes];

export async function addApi(server: FastifyInstance, runtime: Runtime) {
  checkBodies(server);
  server.setErrorHandler(answerError);
  await countCalls(server);
  await server.register(async (everyCall) => {
    everyCall.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    await everyCall.register(async (api: Api) => {
      limitByAddress(api);
      publicRoutes(api, runtime);
    });
    await everyCall.register(async (api: Api) => {
      requireSession(api, runtime);
      limitByPerson(api);
      for (const addRoutes of signedInRoutes) addRoutes(api, runtime);
      // In a scope of their own, so that the other calls are spared the plugin's hooks.
      await api.register(async (uploads: Api) => {
        await uploads.register(multipart);
        for (const addRoutes of uploadRoutes) addRoutes(uploads, runtime);
      });
    });
  });
}
