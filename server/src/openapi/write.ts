// `npm run openapi`
import { writeFile } from 'node:fs/promises';
import { openApiDocument } from './document';

await writeFile('docs/openapi.json', JSON.stringify(await openApiDocument()));
