/** @import { Place } from '@ibadet/core/domain/places/places.js' */

export const placeText = {
  title: 'Yer',
  city: 'Şehir',
  district: 'İlçe',
  hint: 'Namaz vakitleri bu yere göre, internetsiz hesaplanır.',
  districtHint: 'Vakitler ilçeden ilçeye birkaç dakika değişir.',
  none: 'Seçilmedi',
  centre: 'İl merkezi',
  abroad: 'Yurt dışı',
  choose: 'Yer seçin',
  recent: 'Son yerler',
  search: 'Şehir ara',
  searchHint: 'Şehrin adından en az iki harf yazın.',
  noMatch:
    'Bu adla bir şehir bulunamadı. Size en yakın büyük şehri yazın; Türkiye’deki yerler “Şehir” listesindedir.',
  notLoaded: 'Liste yüklenemedi. Bağlantınızı kontrol edip yeniden deneyin.',
  /** @param {Place} place */
  fullName: ({ name, region }) => (region ? `${name}, ${region}` : name),
  /** @param {string} name */
  chosen: (name) => `Seçilen yer: ${name}`,
  /** @param {Place} place */
  onClockOf: ({ name }) => `${name} saatiyle`,

  /** @param {Place} place */
  travelled: ({ name }) =>
    `Cihazınız başka bir saat diliminde; vakitler ise ${name} için. Başka bir yere mi gittiniz?`,
  change: 'Yeri değiştir',
  /** @param {Place} place */
  keep: ({ name }) => `${name} kalsın`,
  offerDistrict: 'Vakitler ilçenize göre olsun mu?',
  offerCity: 'Şehrinizin vakitleri gösterilsin mi?',
  accept: 'Yer seç',
};
