import { readBoundaries } from './boundaries/readBoundaries';
import { answerJob } from './protocol';

void answerJob(readBoundaries);
