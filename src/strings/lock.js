import { common } from './common.js';

export const lockText = {
  label: 'Kilit',
  hint: 'Defter telefonunuzun yüz, parmak izi ya da şifresiyle açılsın.',
  needsScreenLock: 'Önce telefonunuzun ayarlarından bir ekran kilidi kurun.',
  words: { prompt: 'Defterin kilidini açın', cancel: common.cancel },
  title: 'Defter kilitli',
  body: 'Telefonunuzun yüz, parmak izi ya da şifresiyle açılır.',
  wayOut:
    'Açılmıyorsa telefonunuzun ayarlarından ekran kilidini geçici olarak kaldırın; defter kilitsiz açılır.',
  unlock: 'Kilidi aç',
};
