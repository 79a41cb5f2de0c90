import { networkInterfaces } from 'node:os';
import { runProgram, waitForTerminationSignal } from '../src/process';
import { SEED_LOGINS, SEED_PASSWORD } from './seed/logins';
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

function printLogins(): void {
  console.log(`Test logins (password ${SEED_PASSWORD}):`);
  for (const { email, description } of Object.values(SEED_LOGINS))
    console.log(`  ${email.padEnd(22)}${description}`);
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
  printLogins();
  process.send?.('ready');

  await waitForTerminationSignal();
  await server.stop();
});
