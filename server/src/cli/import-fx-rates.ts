import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { systemClock } from '@daytile/domain/clock';
import { parseRateFile } from '../modules/fx/rate-file';
import { importRates } from '../modules/fx/service';
import { runCommand } from '../run-command';

const USAGE = `usage: npm run fx:import -- FILE
FILE is CSV with lines such as USD/KRW,1350; - reads standard input.`;

await runCommand(async (db) => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || extraArguments.length > 0) throw new Error(USAGE);
  const entries = parseRateFile(
    await (filePath === '-' ? text(process.stdin) : readFile(filePath, 'utf8')),
  );
  const convertedCount = await importRates(db, entries, systemClock.getNow());
  return `imported ${entries.length} rates and converted ${convertedCount} pending expenses`;
});
