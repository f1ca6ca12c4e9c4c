import { ESTIMATE_LIMITS } from '@ibadet/core/domain/debt/estimateForm.js';
import { countRefusal } from './typedInput.js';

/** @import { Answer, EstimateField } from '@ibadet/core/domain/debt/estimateForm.js' */

/** @type {Record<EstimateField, { label: string, hint?: string }>} */
const FIELDS = {
  pubertyAge: { label: 'Bulûğ yaşı', hint: 'Bilmiyorsanız 15 yazın.' },
  regularAge: { label: 'Namaza başlama yaşı', hint: 'Düzenli kılmaya başladığınız yaş' },
  periodDays: { label: 'Aylık özel hâl', hint: 'Ayda kaç gün?' },
  postnatalDays: { label: 'Lohusalık', hint: 'O yıllarda toplam kaç gün?' },
  ramazans: { label: 'Tutulmayan Ramazan', hint: 'Kaç Ramazan?' },
  prayers: { label: 'Her vakit için' },
  fasts: { label: 'Oruç' },
};

export const estimateText = {
  title: 'Borcumu hesapla',
  offer: 'Eski kaza borcunuz var mı?',
  fields: FIELDS,
  result: 'Tahminî borcunuz',
  /** @param {boolean} replaces */
  resultHint: (replaces) =>
    `Bu bir tahmindir; sayıları değiştirebilirsiniz. ${replaces ? 'Şimdiki başlangıç borcunuzun yerine geçer.' : 'Başlangıç borcu olarak kaydedilir.'}`,
  /**
   * @param {EstimateField} field
   * @param {NonNullable<Answer['cause']>} cause
   */
  refusal: (field, cause) =>
    `${FIELDS[field].label}: ${cause === 'beforePuberty' ? 'Bulûğ yaşından küçük olamaz.' : countRefusal(cause, ESTIMATE_LIMITS[field])}`,
  saved: 'Tahmin, başlangıç borcu olarak kaydedildi.',
};
