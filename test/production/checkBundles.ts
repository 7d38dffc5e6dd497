// The last step of `npm run build:phones`.
import assert from 'node:assert/strict';
import { tracesOfTestLogins } from './support/traces';

assert.deepEqual(tracesOfTestLogins(process.argv[2]), []);
console.log('The bundles hold no trace of the test logins.');
