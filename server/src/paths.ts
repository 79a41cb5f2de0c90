import { fileURLToPath } from 'node:url';

/** This file, and the bundle `dist/main.js`, are one directory below the package root. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
