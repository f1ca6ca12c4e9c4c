#!/usr/bin/env node
import { buildApp } from './app.js';
import { createTokenVerifier } from './auth/tokens.js';
import { openDatabase } from './database/database.js';
import { priceSources } from './rates/sources.js';
import { readServerSettings } from './settings.js';

async function serve() {
  const settings = readServerSettings(process.env);
  const database = await openDatabase(settings, (error) =>
    console.error(`The database: ${error.message}`),
  );
  const { FIREBASE_PROJECT_ID: project, FIREBASE_AUTH_EMULATOR_HOST: emulatorHost } = settings;
  const app = await buildApp({
    database,
    sources: priceSources(settings),
    webDir: settings.WEB_DIR,
    verifyToken: project ? createTokenVerifier(project) : undefined,
    authDomain:
      project && !emulatorHost
        ? (settings.FIREBASE_AUTH_DOMAIN ?? `${project}.firebaseapp.com`)
        : undefined,
    emulatorHost,
    trustedProxies: settings.TRUSTED_PROXIES,
    logger: true,
  });
  app.addHook('onClose', database.close);
  // Ctrl-C comes twice under npm: from the terminal, and passed on.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.close());

  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  const { port } = /** @type {import('node:net').AddressInfo} */ (app.server.address());
  console.log(`İbadet Defteri is at http://localhost:${port}`);
}

serve().catch((error) => {
  console.error(error.message || error);
  process.exit(1);
});
