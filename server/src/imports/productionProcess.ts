import { readProduction } from './production/readProduction';
import { answerJob, askLoggedKeys } from './protocol';

void answerJob(({ path }) => readProduction(path, askLoggedKeys));
