import { readProduction } from './production/readProduction';
import { answerJob, askLoggedKeys } from './protocol';

await answerJob(({ path }) => readProduction(path, askLoggedKeys));
