// Copies the exported page to each route's path, so that a plain static server answers a reload.
import { cpSync } from 'node:fs';
import { ROUTE_LIST } from '../src/routes/routeTable.js';

const fixedPaths = [...ROUTE_LIST.map(({ path }) => path), 'zekat/varlik/yeni'].filter((path) =>
  /^[\w/]+$/.test(path),
);

// Days have no fixed path; many hosts answer those with 404.html.
for (const file of ['404.html', ...fixedPaths.map((path) => `${path}/index.html`)]) {
  cpSync('dist/index.html', `dist/${file}`);
}
