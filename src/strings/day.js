import {
  ALL_PARTS,
  countPrayedTimes,
  isPrayed,
  TIMES,
} from '@ibadet/core/domain/prayer/prayers.js';
import { prayersDueIn } from '@ibadet/core/domain/settings/mezhep.js';
import { formatDay, formatDayOfYear, formatWeekday } from './dates.js';
import { formatCount } from './numbers.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

export const dayText = {
  todayTitle: 'Bugün',
  title: 'Günün kaydı',
  previous: 'Önceki gün',
  next: 'Sonraki gün',
  future: 'Bu tarih henüz gelmedi; günü gelince işaretleyebilirsiniz.',
  unreadable: 'Bu ayın kayıtları okunamadığı için gün değiştirilemiyor.',
  untracked: 'Kaza takibi daha sonra başladığı için boş kalan namazlar borç sayılmaz.',
  uncounted: 'Bu gün sayılmıyor; boş kalan namazlar borca yazılmaz.',
  partlyUncounted: 'Bu günün bazı vakitleri sayılmıyor; onlar borca yazılmaz.',
  paused: 'Kaza takibi kapalı; boş kalan namazlar borca yazılmaz.',
  firstDay: 'Takip bugün başladı. Bugün kıldığınız namazları işaretleyin.',
  openCalendar: 'takvimi aç',
  /** @param {Day} day */
  lastNight: (day) => `Dünün kaydı: ${formatDayOfYear(day)}, ${formatWeekday(day)}`,
  /**
   * @param {import('@ibadet/core/domain/entries/entries.js').Entry} entry
   * @param {boolean} isYesterday
   * @param {import('@ibadet/core/domain/settings/mezhep.js').Mezhep} mezhep
   */
  summary(entry, isYesterday, mezhep) {
    const [day, count] = [isYesterday ? 'Dün' : 'Bugün', countPrayedTimes(entry.ticks)];
    const isComplete = prayersDueIn(mezhep).every((prayer) => isPrayed(entry.ticks, prayer));
    if (isComplete)
      return `${isYesterday ? 'Dünün' : 'Bugünün'} namazları tamam. Allah kabul etsin.`;
    if (count === 0 && (entry.exemptParts | entry.uncountedParts) === ALL_PARTS)
      return `${day} için namaz borcu yazılmıyor.`;
    if (count === 0) return `${day} için henüz bir vakit işaretlenmedi.`;
    return count === TIMES.length
      ? `${day} 5 vakit kılındı; vitir kaldı.`
      : `${day} ${count} vakit kılındı.`;
  },
  daysAhead: 'İleri tarihli kayıt var',
  /** @param {Day[]} days */
  daysAheadHint: (days) =>
    `${formatDay(days[0])}${days.length > 1 ? ` ve ${formatCount(days.length - 1)} gün daha` : ''}; borca katılmıyor. Cihazın tarihini kontrol edin.`,
  startAhead: 'Kaza takibi ileri bir tarihte başlıyor',
  /** @param {Day} start */
  startAheadHint: (start) =>
    `${formatDay(start)} gününe kadar borç sayılmaz. Cihazın tarihi doğruysa dokunup düzeltin.`,
  aheadNote:
    'Cihazın takvimine göre bu tarih henüz gelmedi; kayıtları borca katılmıyor. Cihazın tarihi doğruysa bunları silebilirsiniz.',
  clearDay: 'Günün kayıtlarını sil',
  /** @param {Day} day */
  cleared: (day) => `${formatDay(day)} kayıtları silindi.`,
  /** @param {number} count */
  makeUps: (count) => `Bu tarihe yazılmış ${formatCount(count)} kaza var.`,
  impossibleTitle: 'Böyle bir gün yok',
  impossible:
    'Bu tarih takvimde bulunmuyor. Takvim, 14 Mart 1937 ile 16 Kasım 2077 arasını kapsar.',
  clockTitle: 'Cihazın tarihini kontrol edin',
};
