import { buildApp } from './app.js';
import { openDatabase } from './database/database.js';
import { priceSources } from './rates/sources.js';
import { readServerSettings } from './settings.js';

async function serve() {
  const settings = readServerSettings(process.env);
  const database = await openDatabase(settings, (error) =>
    console.error(`The database: ${error.message}`),
  );
  const app = await buildApp({
    database,
    sources: priceSources(settings),
    webDir: settings.WEB_DIR,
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
