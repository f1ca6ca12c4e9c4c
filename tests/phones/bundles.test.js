// The Android and iOS bundles that Metro made, on stub native modules and the real clock.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addDays, localTime } from '@ibadet/core/domain/calendar/days.js';
import { CALCULATION_PREFIX, monthKey } from '@ibadet/core/journal/keys.js';
import { ROUTE_LIST } from '../../src/routes/routeTable.js';
import { begin } from '../support/journal.js';
import { launchBundle } from '../support/phoneBundle/launch.js';
import { addSampleZakat } from '../support/zakat.js';

// The zone in which it is midday, so that no run meets midnight or the night before imsak.
const hoursAhead = 12 - new Date().getUTCHours();
process.env.TZ = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
const TODAY = localTime(Date.now(), 0).day;

const journal = await begin(addDays(TODAY, -3), 'female');
journal.goTo(TODAY);
addSampleZakat(journal.zakat, { coins: '60', paid: '500' });
await journal.settled();
const frozen = JSON.parse(readFileSync('tests/fixtures/format-2.json', 'utf8'));
const calculation = Object.keys(frozen).find((key) => key.startsWith(CALCULATION_PREFIX));
const storedItems = () =>
  new Map(
    Object.entries({
      ...journal.storage.dump(),
      [`${CALCULATION_PREFIX}saved1`]: frozen[calculation],
    }),
  );

const OPENED_WITH = {
  Asset: { id: 'asset1' },
  Calculation: { id: 'saved1', heading: '20 Şubat 2027' },
  Day: { id: TODAY },
  NotFound: { id: 'yok' },
};

const labelled = (app, name) =>
  app.views().find(({ props }) => props?.accessibilityLabel?.startsWith(name));
const headings = (app) =>
  app
    .views()
    .filter(({ props }) => props?.role === 'heading')
    .map(app.textOf);

function launch(t, platform, items, options) {
  const app = launchBundle(platform, items, options);
  t.after(app.kill);
  return app;
}

for (const platform of ['android', 'ios']) {
  test(`${platform}: a first launch shows the guide`, async (t) => {
    const app = launch(t, platform, new Map());
    await app.until('the guide', () => labelled(app, 'Kayıtlarım var'));
  });

  test(`${platform}: every route opens`, async (t) => {
    const app = launch(t, platform, storedItems());
    await app.until('Today', () => labelled(app, 'Kaza borcu: 18'));
    for (const { name, path, title } of ROUTE_LIST) {
      const { id = '', heading = title } = OPENED_WITH[name] ?? {};
      app.openLink(`ibadetdefteri://${path.replace(/:\w+|\*/, id)}`);
      await app.until(name, () => headings(app).includes(heading));
    }
    await app.until('the rows of a list', () => labelled(app, 'ASELS'));
  });

  test(`${platform}: a tick is stored, and is there at the next launch`, async (t) => {
    const items = storedItems();
    const isTicked = (app) => labelled(app, 'Sabah farz')?.props.accessibilityState.checked;
    const first = launch(t, platform, items);
    const toggle = await first.until('Today', () => labelled(first, 'Sabah farz'));
    assert.equal(isTicked(first), false);
    first.touch(toggle);
    await first.until('the tick', () => isTicked(first) && items.has(monthKey(TODAY)));
    first.kill();
    const next = launch(t, platform, items);
    await next.until('the stored tick', () => isTicked(next));
  });
}

test('android: at most 1,000 modules run before Today', async (t) => {
  let count;
  const onCommit = () => (count ??= labelled(app, 'Kaza borcu: 18') && app.evaluated.length);
  const app = launch(t, 'android', storedItems(), { onCommit });
  await app.until('Today', () => count);
  t.diagnostic(`${count} modules`);
  assert.ok(count <= 1000, `${count} modules`);
});

test('android: "Kıldım" is taken with no screen drawn, and is there at the next launch', async (t) => {
  const items = storedItems();
  const headless = launch(t, 'android', items, { isHeadless: true });
  const request = { identifier: `sabah_${TODAY}_sabah_0_0` };
  await headless.runTask('prayed', { actionIdentifier: 'prayed', notification: { request } });
  assert.deepEqual([headless.views().length, headless.faults()], [0, []]);
  headless.kill();
  const next = launch(t, 'android', items);
  await next.until(
    'the tick',
    () => labelled(next, 'Sabah farz')?.props.accessibilityState.checked,
  );
});
