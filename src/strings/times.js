import { MOMENTS } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { formatDuration, formatTime } from './dates.js';
import { NO_FIGURE } from './numbers.js';
import { prayerText } from './prayers.js';

/** @typedef {{ moment: import('@ibadet/core/domain/prayer/prayerTimes.js').Moment | 'iftar', minutes: number }} Wait */

const NAMES = { ...prayerText.moments, iftar: 'İftar' };

const TOWARDS = {
  imsak: 'İmsaka',
  gunes: 'Güneşe',
  ogle: 'Öğleye',
  ikindi: 'İkindiye',
  aksam: 'Akşama',
  iftar: 'İftara',
  yatsi: 'Yatsıya',
};

/** @param {boolean} isImsakiye */
export const namesOfMoments = (isImsakiye) =>
  MOMENTS.map((moment) => NAMES[isImsakiye && moment === 'aksam' ? 'iftar' : moment]);

/** @param {import('@ibadet/core/domain/prayer/prayerTimes.js').PrayerTimes | null} times */
export const formatTimes = (times) =>
  MOMENTS.map((moment) => (times ? formatTime(times[moment]) : NO_FIGURE));

export const timesText = {
  title: 'Vakitler',
  /** @param {Wait} wait */
  countdown: ({ moment, minutes }) => `${TOWARDS[moment]} ${formatDuration(minutes)}`,
  /** @param {Wait} wait */
  spokenNext: ({ moment, minutes }) =>
    `Sıradaki vakit, ${NAMES[moment]}, ${formatDuration(minutes)}`,

  day: 'Gün',
  hijriDay: 'Hicri tarih',
  timesOf: 'namaz vakitleri',
  imsakiyeOf: 'imsakiyesi',
  today: 'bugün',
  imsakiye: 'İmsakiye',
  byMonth: 'Aylık vakitler',
  /** @param {number} degrees */
  qibla: (degrees) => `Kıble: gerçek kuzeyden ${degrees}°`,
  noPlace: 'Vakitleri görmek için bulunduğunuz yeri seçin.',
  noTimes: 'Bu yerde çizgili günlerin vakitleri hesaplanamıyor. Yakınınızdaki camiye danışın.',
  methods: {
    diyanet:
      'Diyanet’in yöntemiyle hesaplanır. Bir dakika farklı olabilir; imsak ve iftarda pay bırakın.',
    fitted:
      'Diyanet’in yurt dışı takvimine uyarlanmış bir yöntemle hesaplanır. Özellikle yazın birkaç dakika farklı olabilir; imsak ve iftarda pay bırakın.',
    approximate:
      'Diyanet’in yurt dışı takvimine uyarlanmış bir yöntemle hesaplanır. Bu kadar kuzeyde vakitler yaklaşıktır.',
    ummAlQura: 'Suudi Arabistan’da ezanın okunduğu Ümmülkura yöntemiyle hesaplanır.',
  },
};
