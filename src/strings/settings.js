import { formatDay } from './dates.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 */

export const profileText = {
  gender: 'Cinsiyet',
  genders: { male: 'Erkek', female: 'Kadın' },
  genderHint: 'Erkeklere Cuma namazı, kadınlara özel hâl seçeneği gösterilir.',
  genderMissing: 'Başlamak için cinsiyetinizi seçin.',
};

const MEZHEPS = { hanafi: 'Hanefî', shafii: 'Şafiî' };

export const settingsText = {
  title: 'Ayarlar',
  theme: 'Tema',
  themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  tracking: 'Kaza takibi',
  trackingSwitchHint: 'Kapalıyken işaretlenmeyen namazlar borç sayılmaz; eski borcunuz durur.',
  mezhep: 'Mezhep',
  mezheps: MEZHEPS,
  mezhepHint:
    'Şafiî’de vitir borç sayılmaz; özel hâl en çok 15, lohusalık 60 gün sürer. Zekât dâhil diğer her şey Hanefî mezhebine göredir.',
  /**
   * @param {keyof typeof MEZHEPS} mezhep
   * @param {number} before
   * @param {number} after
   */
  mezhepQuestion: (mezhep, before, after) => ({
    title: `Mezhep ${MEZHEPS[mezhep]} olsun mu?`,
    body: `Vitir borç ${mezhep === 'shafii' ? 'sayılmayacağı' : 'sayılacağı'} için kaza borcunuz ${formatCount(before)} yerine ${formatCount(after)} olur. Hiçbir kayıt silinmez; geri dönerseniz borç eski hâline gelir.`,
  }),
  trackingStart: 'Kaza takibi başlangıcı',
  trackingHint:
    'İşaretlenmeyen farzlar ve vitir bu tarihten itibaren borç sayılır. Örnek: 04.01.2027',
  /**
   * @param {Day} day
   * @param {number} before
   * @param {number} after
   */
  trackingPreview: (day, before, after) =>
    before === after
      ? `Takip ${formatDay(day)} günü başlarsa kaza borcunuz değişmez: ${formatCount(after)}.`
      : `Takip ${formatDay(day)} günü başlarsa kaza borcunuz ${formatCount(before)} yerine ${formatCount(after)} olur.`,
  /** @param {Day} day */
  trackingSaved: (day) => `Takip başlangıcı artık ${formatDay(day)}.`,
  unsavedStart: {
    title: 'Kaydetmeden çıkılsın mı?',
    body: 'Yazdığınız takip başlangıcı kaydedilmedi. Çıkarsanız eski tarih geçerli kalır.',
  },
  credits:
    'Koordinatlar: GeoNames (CC BY 4.0). Saat dilimleri: © OpenStreetMap katkıcıları (ODbL).',
  openGuide: 'Rehberi aç',
};
