import path from 'node:path';
import { buildServer, SERVER_DIRECTORY } from './build-server';

await buildServer(path.join(SERVER_DIRECTORY, 'dist'));
