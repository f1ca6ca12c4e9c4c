import { screen } from '@testing-library/react-native';
import * as touchable from '../../src/components/ui/Touchable.js';
import { PART } from '../support/journal.js';
import { control, openApp, press, queryControl, settle } from '../support/phone.js';

const ticked = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map((box) => box.props.accessibilityLabel.split(',')[0]);

test('Today shows both dates and 13 parts; one tap ticks, another unticks', async () => {
  await openApp();
  expect(screen.getByText('5 Ocak 2027, Salı')).toBeOnTheScreen();
  expect(screen.getByText('27 Recep 1448')).toBeOnTheScreen();
  expect(screen.getByText(/Takip bugün başladı/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(13);
  await press('checkbox', 'Sabah farz');
  expect(ticked()).toEqual(['Sabah farz']);
  await press('checkbox', 'Sabah farz');
  expect(ticked()).toEqual([]);
});

test('a tick renders no other toggle', async () => {
  const renders = jest.spyOn(touchable, 'Touchable');
  await openApp();
  renders.mockClear();
  await press('checkbox', 'Sabah farz');
  const toggles = renders.mock.calls.filter(([{ role }]) => role === 'checkbox');
  expect(toggles.map(([props]) => props['aria-label'])).toEqual(['Sabah farz, 2 rekât']);
  renders.mockRestore();
});

test('one tap ticks the day’s farz, and "Geri al" takes back only those', async () => {
  await openApp();
  await press('checkbox', 'Sabah sünnet');
  await press('checkbox', 'Sabah farz');
  await press('button', 'Farzları ve vitri kıldım');
  await press('button', 'Farzları ve vitri kıldım');
  expect(ticked()).toEqual([
    'Sabah sünnet',
    'Sabah farz',
    'Öğle farz',
    'İkindi farz',
    'Akşam farz',
    'Yatsı farz',
    'Vitir namazı',
  ]);
  await press('button', 'Geri al');
  expect(ticked()).toEqual(['Sabah sünnet', 'Sabah farz']);
});

test('a man’s Friday offers Cuma, or öğle in its place', async () => {
  await openApp({ today: '2027-01-08' });
  await press('checkbox', 'Cuma namazı');
  expect(control('checkbox', 'Öğle son sünnet, 4 rekât')).toBeOnTheScreen();
  await press('checkbox', 'Öğle farz');
  expect(ticked()).toEqual(['Öğle farz']);
  expect(queryControl('switch', 'Özel hâl')).toBeNull();
});

test('21 days away are owed on return to the foreground', async () => {
  const { clock, foreground } = await openApp();
  clock.set('2027-01-26');
  await foreground();
  expect(control('button', 'Kaza borcu: 126')).toBeOnTheScreen();
});

test('the day changes at midnight while the app is open', async () => {
  const { clock } = await openApp({ hour: 23 });
  await press('checkbox', 'Sabah farz');
  clock.set('2027-01-06', 0);
  await settle(60_000);
  expect(screen.getByText('6 Ocak 2027, Çarşamba')).toBeOnTheScreen();
  expect(control('button', 'Kaza borcu: 5')).toBeOnTheScreen();
  expect(ticked()).toEqual([]);
});

describe('before dawn', () => {
  const NIGHT = {
    since: '2027-01-04',
    hour: 0,
    prepare: (journal) =>
      ['sabahFarz', 'ogleFarz', 'ikindiFarz', 'aksamFarz'].forEach((id) =>
        journal.setPart('2027-01-04', PART[id], true),
      ),
  };

  test('"Dünün yatsısı" opens yesterday, and its ticks are yesterday’s', async () => {
    await openApp(NIGHT);
    await press('button', 'Dünün yatsısı');
    await press('checkbox', 'Yatsı farz');
    await press('checkbox', 'Vitir namazı');
    await press('button', 'Geri');
    expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
    expect([ticked(), queryControl('button', 'Dünün yatsısı')]).toEqual([[], null]);
  });

  test('a tap on yatsı asks which day is meant', async () => {
    await openApp(NIGHT);
    await press('checkbox', 'Yatsı farz');
    await press('button', 'Dün için');
    await press('checkbox', 'Vitir namazı');
    await press('button', 'Bugün için');
    expect(control('button', 'Kaza borcu: 1')).toBeOnTheScreen();
    expect(ticked()).toEqual(['Vitir namazı']);
  });

  test('ticking all farz asks too, and its undo follows the answer', async () => {
    await openApp(NIGHT);
    await press('button', 'Farzları ve vitri kıldım');
    await press('button', 'Dün için');
    expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
    await press('button', 'Geri al');
    expect(control('button', 'Kaza borcu: 2')).toBeOnTheScreen();
  });
});

test('the editor steps between days, and a future one is read-only', async () => {
  await openApp({ path: 'gun/2027-01-05' });
  await press('button', 'Sonraki gün');
  expect(screen.getByText(/henüz gelmedi/)).toBeOnTheScreen();
  expect(control('checkbox', 'Sabah farz')).toBeDisabled();
  expect(control('radio', 'Tuttum')).toBeDisabled();
  await press('button', 'Önceki gün');
  expect(control('checkbox', 'Sabah farz')).toBeEnabled();
});

test('a clock outside the Hijri table gets a message', async () => {
  await openApp({ since: '2027-01-05', today: '2090-01-01' });
  expect(screen.getByText('Cihazın tarihini denetleyin')).toBeOnTheScreen();
});
