// Copies the exported page to each route's path, so that a plain static server answers a reload.
import { cpSync } from 'node:fs';
import { STACK_PATHS, TAB_PATHS } from '../src/routes/routeList.js';

const fixedPaths = Object.values({ ...TAB_PATHS, ...STACK_PATHS }).filter((path) =>
  /^\w+$/.test(path),
);

// Days have no fixed path; many hosts answer those with 404.html.
for (const file of ['404.html', ...fixedPaths.map((path) => `${path}/index.html`)]) {
  cpSync('dist/index.html', `dist/${file}`);
}
