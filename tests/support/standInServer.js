// The real server with price sources of its own on loopback, for the tests and the benchmark.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';

export const TEST_MASTER_KEY = 'a master key that only the tests use';

const quote = (Buying) => ({ Type: 'Gold', Change: 0, Buying, Selling: Buying * 1.01 });

/** In the shape of Truncgil's v4 reply. `time` is Istanbul's. */
export const truncgilReply = (time, prices = {}) => ({
  Update_Date: time,
  ...Object.fromEntries(
    Object.entries({
      USD: 40,
      EUR: 45,
      GBP: 50,
      GRA: 3000,
      HAS: 2985,
      GUMUS: 35,
      ONS: 0,
      GPL: 1500,
      PAL: 1200,
      ...prices,
    }).map(([code, price]) => [code, quote(price)]),
  ),
  XU100: { Selling: 10_000, Type: 'Gold', Change: 0 },
});

/** A price source. `answer` is JSON to send, or a function that handles the response. */
export async function standInSource(answer) {
  const source = { answer, calls: 0 };
  const server = createServer((request, response) => {
    source.calls++;
    // As Truncgil is reported to.
    if (/^(node|undici)$/.test(request.headers['user-agent'])) response.writeHead(403).end();
    else if (typeof source.answer === 'function') source.answer(response);
    else response.end(JSON.stringify(source.answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(source, {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  });
}

/** Runs server/main.js on a free port, with both sources at `source`. Rejects with what it printed if it ends. */
export async function startServer(source, settings, main = 'server/main.js') {
  const env = {
    ...process.env,
    NODE_ENV: '',
    DATABASE_URL: '',
    HOST: '',
    FIREBASE_PROJECT_ID: '',
    MASTER_KEY: '',
    PORT: '0',
    RATES_PRIMARY_URL: source.url,
    RATES_FALLBACK_URL: source.url,
    ...settings,
  };
  const child = spawn(process.execPath, [main], { env });
  const ended = once(child, 'close');
  let printed = '';
  child.stderr.on('data', (text) => (printed += text));
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => / is at /.test(line) && resolve(/\d+$/.exec(line)[0]),
    );
    ended.then(() => reject(new Error(printed)));
  });
  return {
    origin: `http://127.0.0.1:${port}`,
    /** @returns its exit code */
    async stop(signal = 'SIGINT') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
