import { estimateLimits, PUBERTY_AGES } from '@ibadet/core/domain/debt/estimateForm.js';
import { prayersDueIn } from '@ibadet/core/domain/settings/mezhep.js';
import { nameOfDebt } from './debt.js';
import { formatCount } from './numbers.js';
import { countRefusal } from './typedInput.js';

/**
 * @import { DebtKind } from '@ibadet/core/domain/debt/debts.js'
 * @import { EstimateFault, EstimateField, EstimatePart } from '@ibadet/core/domain/debt/estimateForm.js'
 * @import { Mezhep } from '@ibadet/core/domain/settings/mezhep.js'
 */

/** @type {Record<EstimateField, { label: string, hint?: string }>} */
const FIELDS = {
  pubertyAge: { label: 'Bulûğ yaşı', hint: 'Bilmiyorsanız 15 yazın.' },
  regularAge: { label: 'Namaza başlama yaşı', hint: 'Düzenli kılmaya başladığınız yaş' },
  periodDays: { label: 'Aylık özel hâl', hint: 'Ayda kaç gün?' },
  postnatalDays: { label: 'Lohusalık', hint: 'O yıllarda toplam kaç gün?' },
  prayers: { label: 'Her vakit için' },
  ramazans: { label: 'Tutulmayan Ramazan', hint: 'Kaç Ramazan?' },
  periodFasts: {
    label: 'Özel hâlde tutulmayan',
    hint: 'Diğer Ramazanlardan kaza etmediğiniz günler. 10 yıl, 6’şar gün: 60',
  },
  fasts: { label: 'Oruç' },
};

export const estimateText = {
  title: 'Borcumu hesapla',
  offer: 'Eski kaza borcunuz var mı?',
  parts: { prayers: 'Namaz borcu', fasts: 'Oruç borcu' },
  fields: FIELDS,
  hint: 'Sonuçlar tahmindir; değiştirebilirsiniz. Boş bıraktığınız bölüm olduğu gibi kalır.',
  /**
   * @param {EstimatePart} part
   * @param {Record<DebtKind, number>} startingDebts
   * @param {Mezhep} mezhep
   */
  replaces(part, startingDebts, mezhep) {
    /** @type {readonly DebtKind[]} */
    const kinds = part === 'fasts' ? ['fast'] : prayersDueIn(mezhep);
    const counts = kinds.map((kind) => formatCount(startingDebts[kind]));
    if (counts.every((count) => count === '0')) return 'Başlangıç borcunuz olur.';
    const figures =
      new Set(counts).size === 1
        ? counts[0]
        : kinds.map((kind, place) => `${nameOfDebt(kind)}\u00a0${counts[place]}`).join(', ');
    return `Şimdiki başlangıç borcunun yerine geçer: ${figures}`;
  },
  blank: 'Namaz ya da oruç bölümünü doldurun.',
  /**
   * @param {EstimateFault} fault
   * @param {Mezhep} mezhep
   */
  refusal({ field, cause }, mezhep) {
    const { label } = FIELDS[field];
    if (cause === 'beforePuberty') return `${label}: Bulûğ yaşından küçük olamaz.`;
    if (cause === 'noSuchPuberty')
      return `${label}: ${PUBERTY_AGES.least} ile ${PUBERTY_AGES.most} arasında olmalı.`;
    return `${label}: ${countRefusal(cause, estimateLimits(mezhep)[field])}`;
  },
  saved: 'Tahmin, başlangıç borcu olarak kaydedildi.',
};
