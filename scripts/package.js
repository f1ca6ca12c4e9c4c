// Packs the web export, the server and core into one npm archive, which needs nothing of Expo.
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const [app, server, core] = ['.', 'server', 'core'].map(manifestOf);
const folder = mkdtempSync(join(tmpdir(), 'package-'));
const copy = (from, to) =>
  cpSync(from, join(folder, to), {
    recursive: true,
    filter: (path) => basename(path) !== 'node_modules',
  });

copy('dist', 'dist');
copy('server', 'server');
copy('core', `node_modules/${core.name}`);
copy('docs/going-live.md', 'README.md');
// The server has all of core's dependencies too. npm would take those of a bundled package as bundled.
writeFileSync(
  join(folder, `node_modules/${core.name}/package.json`),
  JSON.stringify({ ...core, dependencies: {} }),
);
writeFileSync(
  join(folder, 'package.json'),
  JSON.stringify(
    {
      name: 'ibadet-defteri',
      version: app.version,
      description: app.description,
      type: 'module',
      engines: app.engines,
      bin: 'server/main.js',
      scripts: { start: 'node server/main.js' },
      dependencies: { ...core.dependencies, ...server.dependencies, [core.name]: core.version },
      bundleDependencies: [core.name],
    },
    null,
    2,
  ),
);
execSync(`npm pack --loglevel=error "${folder}"`, { stdio: 'inherit' });
rmSync(folder, { recursive: true });
