#!/usr/bin/env node
import { buildApp } from './app.js';
import { createTokenVerifier } from './auth/tokens.js';
import { openDatabase } from './database/database.js';
import { changeMasterKey, openDatabaseKey, trialMasterKey } from './encryption/masterKey.js';
import { sealOldPages } from './encryption/sealOldPages.js';
import { priceSources } from './rates/sources.js';
import { readServerSettings } from './settings.js';

/**
 * @import { Database } from './database/database.js'
 * @typedef {ReturnType<typeof readServerSettings>} Settings
 */

/**
 * @param {Database} database
 * @param {Settings} settings
 * @param {string} project
 */
async function prepareSync(database, { MASTER_KEY, DATA_DIR }, project) {
  const databaseKey = await openDatabaseKey(
    database,
    MASTER_KEY ?? (await trialMasterKey(DATA_DIR)),
  );
  await sealOldPages(database, databaseKey);
  return { databaseKey, verifyToken: createTokenVerifier(project) };
}

/**
 * @param {Database} database
 * @param {Settings} settings
 */
async function serve(database, settings) {
  const { FIREBASE_PROJECT_ID: project, FIREBASE_AUTH_EMULATOR_HOST: emulatorHost } = settings;
  const app = await buildApp({
    database,
    sources: priceSources(settings),
    webDir: settings.WEB_DIR,
    sync: project ? await prepareSync(database, settings, project) : undefined,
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

  await app.listen({ host: settings.HOST, port: settings.PORT });
  const { port } = /** @type {import('node:net').AddressInfo} */ (app.server.address());
  console.log(`İbadet Defteri is at http://localhost:${port}`);
}

/**
 * @param {Database} database
 * @param {Settings} settings
 */
async function changeKey(database, { MASTER_KEY, NEW_MASTER_KEY }) {
  if (!MASTER_KEY || !NEW_MASTER_KEY) throw new Error('Set both MASTER_KEY and NEW_MASTER_KEY.');
  await changeMasterKey(database, MASTER_KEY, NEW_MASTER_KEY);
  await database.close();
  console.log('The master key is changed. From now on, start each server with the new one.');
}

const COMMANDS = new Map([
  ['serve', serve],
  ['change-master-key', changeKey],
]);

async function run(name = 'serve') {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`The commands are ${[...COMMANDS.keys()].join(' and ')}.`);
  const settings = readServerSettings(process.env);
  const database = await openDatabase(settings, (error) =>
    console.error(`The database: ${error.message}`),
  );
  await command(database, settings).catch(async (error) => {
    await database.close();
    throw error;
  });
}

run(process.argv[2]).catch((error) => {
  console.error(error.message || error);
  process.exit(1);
});
