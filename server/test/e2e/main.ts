// The server process of one Playwright worker: the development server on a temporary database,
// plus control routes on a second port. It stops when the worker disconnects.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { z } from 'zod';
import { createTemporaryDatabase } from '../../dev/database';
import { startDevServer } from '../../dev/start-dev-server';
import { startHttpServer } from '../../src/http/server';
import { parseRateFile } from '../../src/modules/fx/rate-file';
import { importRates } from '../../src/modules/fx/service';
import { fxRates } from '../../src/db/schema/fx-rates';

let clockOffsetMs = 0;
const database = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'daytile-e2e-media-'));
const server = await startDevServer({
  databaseUrl: database.url,
  mediaDirectory,
  clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
  shouldSeed: process.argv.includes('--seed'),
});

const controlApp = express().use(express.text());
controlApp.put('/clock', (request, response) => {
  clockOffsetMs = Date.parse(z.string().parse(request.body)) - Date.now();
  response.end();
});
controlApp.put('/rates', async (request, response) => {
  const { db, clock } = server.dependencies;
  await importRates(db, parseRateFile(z.string().parse(request.body)), clock.getNow());
  response.end();
});
controlApp.delete('/rates', async (_request, response) => {
  await server.dependencies.db.delete(fxRates);
  response.end();
});
controlApp.get('/mails', (_request, response) => {
  response.json(server.inbox.mails);
});
const controlServer = await startHttpServer(controlApp, { port: 0, host: '127.0.0.1' });

process.send?.({ url: server.url, controlUrl: `http://127.0.0.1:${controlServer.port}` });
await once(process, 'disconnect');

await Promise.all([controlServer.drain(), server.stop()]);
await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
