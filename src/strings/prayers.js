import { formatDayOfYear, formatTime } from './dates.js';

export const prayerNames = {
  sabah: 'Sabah',
  ogle: 'Öğle',
  ikindi: 'İkindi',
  aksam: 'Akşam',
  yatsi: 'Yatsı',
  vitir: 'Vitir',
};

export const prayerText = {
  /** What each toggle shows, and what a screen reader calls it. */
  parts: {
    sabahSunnah: ['Sünnet', 'Sabah sünnet'],
    sabahFarz: ['Farz', 'Sabah farz'],
    ogleFirstSunnah: ['Sünnet', 'Öğle ilk sünnet'],
    ogleFarz: ['Farz', 'Öğle farz'],
    ogleLastSunnah: ['Sünnet', 'Öğle son sünnet'],
    cuma: ['Cuma namazı', 'Cuma namazı'],
    ikindiSunnah: ['Sünnet', 'İkindi sünnet'],
    ikindiFarz: ['Farz', 'İkindi farz'],
    aksamFarz: ['Farz', 'Akşam farz'],
    aksamSunnah: ['Sünnet', 'Akşam sünnet'],
    yatsiFirstSunnah: ['Sünnet', 'Yatsı ilk sünnet'],
    yatsiFarz: ['Farz', 'Yatsı farz'],
    yatsiLastSunnah: ['Sünnet', 'Yatsı son sünnet'],
    vitir: ['Vitir', 'Vitir namazı'],
  },
  /** @param {number} count */
  rakats: (count) => `${count} rekât`,
  vacip: 'vacip',
  teravih: 'Teravih',
  ogleInstead: 'Cuma yerine öğle farzını kıldım',
  tickAll: 'Farzları ve vitri kıldım',
  tickAllYesterday: 'Dünün farzlarını ve vitrini kıldım',
  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} day */
  tickedAll: (day) => `${formatDayOfYear(day)}: farzlar ve vitir işaretlendi.`,
  tickSunnahs: 'Sünnetleri de kıldım',
  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} day */
  tickedSunnahs: (day) => `${formatDayOfYear(day)}: sünnetler işaretlendi.`,
  moments: { ...prayerNames, imsak: 'İmsak', gunes: 'Güneş' },
  /**
   * @param {string} name
   * @param {number} minute
   */
  spokenTime: (name, minute) => `${name} vakti: ${formatTime(minute)}`,
  now: 'şimdiki vakit',
};
