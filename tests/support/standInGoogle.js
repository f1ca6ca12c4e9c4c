// Google's side of a token, on loopback: a real RSA key, and an HTTPS server that publishes it.
import { execFileSync } from 'node:child_process';
import { sign } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { Agent, createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';

export const PROJECT = 'ibadet-test';

export function makeCertificate() {
  const folder = mkdtempSync(join(tmpdir(), 'keys-'));
  const command = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=stand-in -keyout key -out cert';
  execFileSync('openssl', command.split(' '), { cwd: folder, stdio: 'ignore' });
  const [key, cert] = ['key', 'cert'].map((name) => readFileSync(join(folder, name), 'utf8'));
  rmSync(folder, { recursive: true });
  return { key, cert };
}

/** Whatever host is asked for, it connects to the stand-in. */
export const agentTo = (port) =>
  Object.assign(new Agent(), {
    createConnection: () => connect({ host: '127.0.0.1', port, rejectUnauthorized: false }),
  });

export async function standInGoogle() {
  const { key, cert } = makeCertificate();
  const google = { isDown: false };
  const server = createServer({ key, cert }, (_, response) => {
    if (google.isDown) return response.writeHead(500).end();
    response.writeHead(200, {
      'content-type': 'application/json',
      'cache-control': 'max-age=3600',
    });
    response.end(JSON.stringify({ current: cert }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(google, {
    port: server.address().port,
    close: () => server.close().closeAllConnections(),

    /** With `signer` null, it is unsigned. */
    tokenFor(uid, { project = PROJECT, secondsLeft = 3600, signer = key } = {}) {
      const exp = Math.floor(Date.now() / 1000) + secondsLeft;
      const text = [
        signer ? { alg: 'RS256', kid: 'current' } : { alg: 'none' },
        {
          iss: `https://securetoken.google.com/${project}`,
          aud: project,
          sub: uid,
          iat: exp - 3600,
          exp,
        },
      ]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      return `${text}.${signer ? sign('sha256', Buffer.from(text), signer).toString('base64url') : ''}`;
    },
  });
}
