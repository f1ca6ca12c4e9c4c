// `npm start`: builds the web app and serves it. With no Firebase project, sign-in is a local trial.
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { isLoopback, readServerSettings } from '../server/settings.js';
import { installEmulator, startEmulator } from './authEmulator.js';

function canInstallEmulator() {
  try {
    installEmulator();
    return true;
  } catch {
    console.warn('The Auth emulator could not be installed, so there is no sign-in.');
    return false;
  }
}

async function start() {
  const { FIREBASE_PROJECT_ID, HOST, DATA_DIR } = readServerSettings(process.env);
  const isTrial =
    !FIREBASE_PROJECT_ID &&
    process.env.NODE_ENV !== 'production' &&
    isLoopback(HOST) &&
    canInstallEmulator();
  execSync(`npm run ${isTrial ? 'build:trial' : 'build'}`, { stdio: 'inherit' });

  const emulator = isTrial ? await startEmulator(join(DATA_DIR, 'trial-accounts')) : null;
  const server = spawn(process.execPath, ['server/main.js'], {
    env: { ...process.env, ...emulator?.settings },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => server.kill(signal));
  const [code] = await once(server, 'close');
  await emulator?.stop();
  return code ?? 1;
}

process.exitCode = await start().catch((error) => {
  console.error(error.message);
  return 1;
});
