import { act, screen } from '@testing-library/react-native';
import { copyFileNamed } from '../../../src/services/phone/copyFile.js';
import { backupOf, begin } from '../../support/journal.js';
import { native } from '../../support/nativeModules.js';
import { control, openApp, press, queryControl, settle } from '../../support/phone.js';
import { memoryStorage } from '../../support/standIns.js';

const backupText = async () => {
  const journal = await begin('2027-01-03');
  journal.tickAllDue('2027-01-03');
  return backupOf(journal);
};

test('"Yedeği kaydet" opens one share sheet with the journal, and claims nothing', async () => {
  const { store } = await openApp({ path: 'ayarlar' });
  expect(screen.getByText(/bu telefonda saklanır/)).toBeOnTheScreen();
  await press('button', 'Yedeği kaydet');
  await settle(2000);
  await press('button', 'Yedeği kaydet');
  expect(native.shared).toEqual([
    {
      uri: 'file:///cache/backup/ibadet-defteri-yedek-2027-01-05.json',
      text: backupOf({ state: store.state.getState }),
      mimeType: 'application/json',
      UTI: 'public.json',
    },
  ]);
  await act(async () => native.closeShareSheet());
  await settle(1000);
  expect([screen.queryByRole('status'), screen.queryByRole('alert')]).toEqual([null, null]);
  await press('button', 'Yedeği kaydet');
  expect(native.shared).toHaveLength(2);
});

test('a file that cannot be written is told', async () => {
  await openApp({ path: 'ayarlar' });
  native.stepsLeft = 0;
  await press('button', 'Yedeği kaydet');
  expect(screen.getByRole('alert')).toHaveTextContent(/oluşturulamadı/);
});

test('a new phone loads a backup from the guide, types nothing, and keeps no copy of the file', async () => {
  native.toPick = await backupText();
  await openApp({ storage: memoryStorage() });
  await press('button', 'Kayıtlarım var');
  await press('button', 'Yedekten yükle');
  expect(screen.getByText(/1 günün kaydı var \(3 Ocak 2027\): 5 vakit namaz/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Namaz borcu: 0 yerine 6')).toBeOnTheScreen();
  await press('button', 'Onayla');
  expect(control('button', 'Kaza borcu: 6')).toBeOnTheScreen();
  expect([...native.files.keys()].filter((uri) => uri.includes('cache'))).toEqual([]);
});

test('a cancelled pick and "Vazgeç" change nothing and say nothing', async () => {
  const { storage } = await openApp({ path: 'ayarlar' });
  const stored = storage.dump();
  await press('button', 'Yedekten yükle');
  expect([queryControl('button', 'Onayla'), screen.queryByRole('alert')]).toEqual([null, null]);
  native.toPick = await backupText();
  await press('button', 'Yedekten yükle');
  await press('button', 'Vazgeç');
  expect(storage.dump()).toEqual(stored);
});

test.each([
  [new Error('Failed to read the selected document.'), /açılamadı/],
  ['a photo', /yedeği değil/],
])('picking %s is refused with the cause', async (picked, message) => {
  native.toPick = picked;
  await openApp({ path: 'ayarlar' });
  await press('button', 'Yedekten yükle');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a wiped store is filled again from the file, and the user is told', async () => {
  const { foreground } = await openApp({ since: '2027-01-04' });
  await press('checkbox', 'Sabah farz');
  await foreground();
  screen.unmount();
  await openApp({ storage: memoryStorage() });
  expect(control('checkbox', 'Sabah farz')).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/geri getirildi/);
  await press('button', 'Tamam');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([0, 1, 2, 3])(
  'a kill at step %i of replacing the copy leaves the old text or the new',
  async (steps) => {
    const copyFile = copyFileNamed('copy');
    await copyFile.replace('old text');
    native.stepsLeft = steps;
    await expect(copyFile.replace('new text')).rejects.toThrow('killed');
    native.stepsLeft = Infinity;
    expect(await copyFile.read()).toBe(steps < 3 ? 'old text' : 'new text');
  },
);
