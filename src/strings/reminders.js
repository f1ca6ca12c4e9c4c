import { formatDayOfYear, formatTime, HIJRI_MONTHS } from './dates.js';
import { announceNames } from './namedDays.js';
import { TOO_LONG } from './typedInput.js';

/**
 * @import { NamedDay } from '@ibadet/core/domain/calendar/namedDays.js'
 * @import { Reminder } from '@ibadet/core/domain/reminders/plan.js'
 */

export const reminderText = {
  title: 'Bildirimler',
  types: {
    evening: 'Akşam hatırlatması',
    morning: 'Sabah hatırlatması',
    friday: 'Cuma hatırlatması',
    night: 'Mübarek geceler',
    month: 'Hicri ay başı',
  },
  hints: {
    evening: 'Günün kaydı eksikse',
    morning: 'Dün ya da sabah eksikse',
    friday: 'Her cuma',
    night: 'Kandiller ve Aşure günü',
    month: 'Her ayın ilk günü',
  },
  moved: 'Sessiz saatler nedeniyle kaydırıldı',
  next: 'Sıradaki',
  none: 'yok',
  /** @param {Reminder} reminder */
  when: ({ local }) => `${formatDayOfYear(local.day)} ${formatTime(local.minute)}`,

  times: {
    eveningTime: 'Akşam saati',
    morningTime: 'Sabah saati',
    quietStart: 'Sessiz saat başlangıcı',
    quietEnd: 'Sessiz saat bitişi',
  },
  shortTimes: {
    eveningTime: 'Akşam saati',
    morningTime: 'Sabah saati',
    quietStart: 'Başlangıç',
    quietEnd: 'Bitiş',
  },
  timesHeading: 'Hatırlatma saatleri',
  timesHint: '21:00 ya da 21.00 gibi yazın.',
  quietHeading: 'Sessiz saatler',
  quietHint:
    'Bu aralığa düşen bildirim, aralık bitince gelir. İstemiyorsanız iki saati aynı yazın.',
  /** @type {Record<import('@ibadet/core/domain/input/typedTime.js').TimeCause, string>} */
  refusals: {
    empty: 'Alan boş. Saati 21:00 gibi yazın.',
    tooLong: TOO_LONG,
    format: 'Saat anlaşılamadı. 21:00 gibi yazın.',
    noSuchTime: 'Böyle bir saat yok. 00:00 ile 23:59 arasında olmalı.',
  },
  unsaved: {
    title: 'Kaydetmeden çıkılsın mı?',
    body: 'Yazdığınız saat anlaşılamadı. Çıkarsanız eski saat geçerli kalır.',
  },

  offer: 'Eksikleri ve kandilleri hatırlatalım mı?',
  allow: 'Bildirimlere izin ver',
  deniedOnPhone: 'Bildirim izni kapalı. Hatırlatmalar için telefonun ayarlarından izin verin.',
  deniedInBrowser: 'Bildirim izni kapalı. Adres çubuğundaki site ayarlarından izin verin.',
  unsupported: 'Bu tarayıcı bildirim gösteremiyor.',
  openSettings: 'Ayarları aç',
  inBrowser: 'Tarayıcıda hatırlatmalar yalnızca bu sayfa bir sekmede açıkken gelir.',
  failed: 'Bazı hatırlatmalar kurulamadı.',
};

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
};

/**
 * It shows on a lock screen, so it tells nothing of "Özel hâl", debts or money.
 * @param {Reminder} reminder
 */
export function wordReminder({ type, topic }) {
  if (type === 'month')
    return {
      title: `${HIJRI_MONTHS[Number(topic) - 1]} ayı başladı`,
      body: 'Hayırlara vesile olsun.',
    };
  const [title, body] = WORDS[topic] ?? [
    announceNames([/** @type {NamedDay} */ (topic)]),
    'Geceniz mübarek olsun.',
  ];
  return { title, body };
}
