import { formatDayOfYear, formatDuration, formatTime } from './dates.js';
import { TOO_LONG } from './typedInput.js';

/**
 * @import { Reminder } from '@ibadet/core/domain/reminders/plan.js'
 */

export const reminderText = {
  title: 'Bildirimler',
  groups: {
    vakits: {
      title: 'Namaz vakitleri',
      hint: 'Sessiz saatlerde de vaktinde gelir. İşaretlediğiniz vakit için gelmez.',
    },
    records: {
      title: 'Eksik kayıtlar',
      hint: 'Namaz vakti değildir; işaretlemeyi unuttuysanız hatırlatır.',
    },
    days: { title: 'Günler ve geceler', hint: null },
  },
  /** @type {Record<import('@ibadet/core/domain/reminders/reminderTypes.js').ReminderType, { name: string, hint?: string }>} */
  types: {
    sabah: { name: 'Sabah bildirimi' },
    ogle: { name: 'Öğle bildirimi' },
    ikindi: { name: 'İkindi bildirimi' },
    aksam: { name: 'Akşam bildirimi' },
    yatsi: { name: 'Yatsı bildirimi' },
    sahur: { name: 'Sahur bildirimi', hint: 'Ramazan’da, imsaktan önce' },
    evening: { name: 'Akşam hatırlatması', hint: 'Günün kaydı eksikse' },
    morning: { name: 'Sabah hatırlatması', hint: 'Dünün ya da sabahın kaydı eksikse' },
    friday: { name: 'Cuma hatırlatması', hint: 'Her cuma' },
    night: { name: 'Mübarek geceler', hint: 'Kandiller ve Aşure günü' },
    month: { name: 'Hicri ay başı', hint: 'Her ayın ilk günü' },
    zakat: { name: 'Zekât günü', hint: 'Zekât yılınız dolunca' },
  },
  leads: {
    vakitLead: {
      label: 'Vakit bildirimlerinin zamanı',
      hint: '“Kıldım” düğmesi yalnızca vakit girince gelen bildirimde olur.',
      /** @param {number} lead */
      option: (lead) => (lead > 0 ? `Vakitten ${formatDuration(lead)} önce` : 'Vakit girince'),
    },
    sahurLead: {
      label: 'Sahur bildiriminin zamanı',
      hint: undefined,
      /** @param {number} lead */
      option: (lead) => `İmsaktan ${formatDuration(lead)} önce`,
    },
  },
  needsPlace: { label: 'Yer seçin', hint: 'Vakit bildirimleri için bulunduğunuz yer gerekir.' },
  needsExact: {
    label: 'Alarm izni ver',
    hint: 'Bu izin olmadan bildirimler bir saate kadar gecikebilir.',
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
  recordTimes: { label: 'Hatırlatma saatleri', hint: '21:00 ya da 21.00 gibi yazın.' },
  quietHours: {
    label: 'Sessiz saatler',
    hint: 'Bu aralığa düşen hatırlatma, aralık bitince gelir; vakitler ve sahur beklemez. İstemiyorsanız iki saati aynı yazın.',
  },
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

  offer: 'Vakitleri ve eksikleri hatırlatalım mı?',
  offerVakits: 'Her vakit girince haber verelim mi?',
  takeVakits: 'Beş vakti aç',
  offerExact: 'Vakit bildirimleri gecikebilir.',
  allow: 'Bildirimlere izin ver',
  deniedOnPhone: 'Bildirim izni kapalı. Hatırlatmalar için telefonun ayarlarından izin verin.',
  deniedInBrowser: 'Bildirim izni kapalı. Adres çubuğundaki site ayarlarından izin verin.',
  unsupported: 'Bu tarayıcı bildirim gösteremiyor.',
  openSettings: 'Ayarları aç',
  inBrowser: 'Tarayıcıda hatırlatmalar yalnızca bu sayfa bir sekmede açıkken gelir.',
  failed: 'Bazı hatırlatmalar kurulamadı.',
};
