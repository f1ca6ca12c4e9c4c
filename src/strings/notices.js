// What notifications say. They show on a lock screen, so none tells of "Özel hâl", a debt or money.
import { formatDayOfYear, formatDuration, formatTime, HIJRI_MONTHS } from './dates.js';
import { announceNames } from './namedDays.js';
import { prayerNames } from './prayers.js';

/**
 * @import { NamedDay } from '@ibadet/core/domain/calendar/namedDays.js'
 * @import { Reminder } from '@ibadet/core/domain/reminders/plan.js'
 */

/** @type {Record<string, string>} */
const VAKITS = { ...prayerNames, cuma: 'Cuma', iftar: 'İftar' };

/** @type {Record<string, [title: string, body: string]>} */
const WORDS = {
  today: ['Bugünün kaydı', 'Bugün kıldığınız namazları işaretlemeyi unutmayın.'],
  yesterday: ['Dünün kaydı', 'Dün kıldığınız namazları işaretlemeyi unutmayın.'],
  earlier: ['Son günlerin kaydı', 'Kıldığınız namazları işaretlemeyi unutmayın.'],
  sabah: ['Sabah namazı', 'Sabah namazını kıldıysanız işaretleyin.'],
  cuma: ['Hayırlı cumalar', 'Bugün cuma namazı var.'],
  cumaTomorrow: ['Yarın cuma', 'Yarın cuma namazı var.'],
  friday: ['Hayırlı cumalar', 'Cumanız mübarek olsun.'],
  fridayTomorrow: ['Yarın cuma', 'Cumanız şimdiden mübarek olsun.'],
  asure: ['Bugün Aşure günü', 'Aşure gününüz mübarek olsun.'],
  zakat: ['Zekât gününüz geldi', 'Bir hicri yıl doldu.'],
};

export const noticeText = {
  prayed: 'Kıldım',
  vakitChannel: 'Namaz vakitleri',
  /** @param {import('@ibadet/core/domain/reminders/reminderIds.js').Subject} subject */
  ticked: ({ type, day, topic }) =>
    `${formatDayOfYear(day)}: ${topic === 'cuma' ? 'Cuma namazı' : `${VAKITS[type]} farzı`} işaretlendi.`,
};

/**
 * @param {Reminder} reminder
 * @returns {[title: string, body: string]}
 */
function wordsOf({ type, day, topic, lead, local }) {
  if (type === 'month')
    return [`${HIJRI_MONTHS[Number(topic) - 1]} ayı başladı`, 'Hayırlara vesile olsun.'];
  if (lead === undefined)
    return (
      WORDS[topic] ?? [announceNames([/** @type {NamedDay} */ (topic)]), 'Geceniz mübarek olsun.']
    );
  const time = formatTime(local.minute + lead);
  if (type === 'sahur') return ['Sahur vakti', `İmsak ${time}; ${formatDuration(lead)} kaldı.`];
  // It can still be showing days later, and "Kıldım" is for its own day.
  const title = `${VAKITS[topic]} ${lead > 0 ? `vaktine ${formatDuration(lead)} kaldı` : 'vakti girdi'}`;
  return [title, `${formatDayOfYear(day)}, ${time}.`];
}

/** @param {Reminder} reminder */
export function wordReminder(reminder) {
  const [title, body] = wordsOf(reminder);
  return {
    title,
    body: reminder.isLast ? `${body} Bildirimlerin sürmesi için uygulamayı açın.` : body,
  };
}
