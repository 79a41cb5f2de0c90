import { fileURLToPath } from 'node:url';

/** This file and every bundle that contains it are one directory below the package root. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
