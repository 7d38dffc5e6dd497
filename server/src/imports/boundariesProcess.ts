import { readBoundaries } from './boundaries/readBoundaries';
import { answerJob } from './protocol';

await answerJob(readBoundaries);
