import { readBoundaries } from './boundaries/readBoundaries';
import { answerWithPreview } from './protocol';

void answerWithPreview(readBoundaries);
