import { askServer } from '../processes/protocol';
import { readProduction } from './production/readProduction';
import { answerWithPreview } from './protocol';

const loggedKeysOf = (machineKey: string) => askServer<string[]>(machineKey);

void answerWithPreview(({ path }) => readProduction(path, loggedKeysOf));
