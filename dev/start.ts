import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** Starts the server, then Expo, which takes over the terminal. When one exits, so does the other. */
async function startDevelopment(): Promise<void> {
  const server = fork('dev/main.ts', { cwd: SERVER_DIRECTORY, execArgv: ['--import', 'tsx'] });
  server.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
  });
  await once(server, 'message');
  server.disconnect();

  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'start',
    __dirname,
    ...process.argv.slice(2),
  ];
  const expo = spawn(process.execPath, expoArguments, { stdio: 'inherit' });

  function stopProcesses(): void {
    expo.kill();
    server.kill();
  }
  server.on('exit', stopProcesses);
  expo.on('exit', stopProcesses);
  process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
}

void startDevelopment();
