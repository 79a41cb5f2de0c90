import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

async function listExternalPackages(): Promise<string[]> {
  const manifestText = await readFile(path.join(SERVER_DIRECTORY, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifestText) as { dependencies: Record<string, string> };
  // The domain package is TypeScript source, so it is bundled.
  return Object.keys(dependencies).filter((name) => name !== '@daytile/domain');
}

/** Returns the paths of the bundled source files, relative to the package root. */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const commandNames = await readdir(path.join(SERVER_DIRECTORY, 'src/cli'));
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ['src/main.ts', ...commandNames.map((name) => `src/cli/${name}`)],
    outdir: outputDirectory,
    external: await listExternalPackages(),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
