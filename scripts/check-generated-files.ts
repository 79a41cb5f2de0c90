import { readFileSync } from 'node:fs';
import { execFileSync } from 'node:child_process';

const GENERATED_FILE_PATHS = [
  'server/openapi.json',
  'src/api/schema.d.ts',
  'server/migrations/meta/_journal.json',
];

function readGeneratedFiles(): string[] {
  return GENERATED_FILE_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));
}

const previousContents = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
execFileSync('npm', ['run', '--silent', 'generate:migration', '--prefix', 'server']);
const currentContents = readGeneratedFiles();

const outdatedPaths = GENERATED_FILE_PATHS.filter(
  (_filePath, index) => previousContents[index] !== currentContents[index],
);
if (outdatedPaths.length > 0) {
  console.error(`Regenerated outdated files; review and commit them: ${outdatedPaths.join(', ')}`);
  process.exitCode = 1;
}
