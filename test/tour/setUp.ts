import assert from 'node:assert/strict';
import { signInOver } from '../../dev/demo/member';
import { seedScenes } from './scenes';
import { routesWithoutStop } from './tour';

export default async function setUpScenes() {
  assert.deepEqual(routesWithoutStop(), [], 'Add these routes to test/tour/stops.ts');
  await seedScenes(signInOver(process.env.APP_URL));
}
