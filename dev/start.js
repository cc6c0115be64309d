import { spawn } from 'node:child_process';
import { createClock } from '@/services/clock';
import { MOCK_SERVER_PORT } from './constants';
import { startMockServer } from './mock-server/server';

/** Starts the mock server and Expo on the dev entry. Command-line arguments go to `expo start`. */
async function startDevelopment() {
  // Every interface, so that a phone on the same network can connect.
  const server = await startMockServer({
    host: '0.0.0.0',
    port: MOCK_SERVER_PORT,
    today: createClock().getToday(),
  });
  console.log(`Mock server listening on port ${MOCK_SERVER_PORT}`);

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
  spawn(process.execPath, expoArguments, { stdio: 'inherit' }).on('exit', async (exitCode) => {
    await server.close();
    process.exitCode = exitCode ?? 1;
  });
}

startDevelopment();
