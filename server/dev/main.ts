import { networkInterfaces } from 'node:os';
import { runProgram, waitForTerminationSignal } from '../src/process';
import type { ReceivedMail } from './smtp-inbox';
import { startDevServer } from './start-dev-server';

const DEFAULT_PORT = 3000;

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}

await runProgram(async () => {
  const { PORT, PUBLIC_HOST, MEDIA_DIRECTORY, STAMP_OFFER_ENDS_AT, LOG_LEVEL } = process.env;
  const server = await startDevServer({
    port: Number(PORT ?? DEFAULT_PORT),
    publicHost: PUBLIC_HOST ?? findLanAddress(),
    mediaDirectory: MEDIA_DIRECTORY,
    shouldSeed: true,
    environment: { STAMP_OFFER_ENDS_AT, LOG_LEVEL: LOG_LEVEL ?? 'warn' },
    onMail: printMail,
  });
  console.log(`Daytile server: ${server.dependencies.config.publicUrl}`);

  await waitForTerminationSignal();
  await server.stop();
});
