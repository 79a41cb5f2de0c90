import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi';
import { ROUTES } from '../src/routes';

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url);

await writeFile(outputPath, `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`);
