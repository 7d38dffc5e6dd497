// `npm run dev:api`
import { apiPort, loopbackOrigins, startApi } from './startApi';

void startApi('127.0.0.1', [loopbackOrigins]).then(() =>
  console.log(`Standmark API: http://localhost:${apiPort}`),
);
