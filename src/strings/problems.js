export const problemText = {
  saveFailed:
    'Son değişiklikler kaydedilemedi. Cihazda yer kalmamış olabilir. Uygulamayı kapatmadan yer açıp yeniden deneyin.',
  readFailedTitle: 'Kayıtlar okunamadı',
  readFailed: 'Kayıtlarınıza dokunulmadı. Yeniden deneyin; olmazsa uygulamayı kapatıp açın.',
  crashTitle: 'Bir sorun oluştu',
  crash: 'Ekran gösterilemedi. Kayıtlarınız yerinde duruyor.',
  notFoundTitle: 'Sayfa bulunamadı',
  notFound: 'Bu adreste bir sayfa yok.',
  keyNames: { settings: 'Ayarlar', startingDebt: 'Başlangıç borçları', device: 'Cihaz tercihleri' },
  /** @param {string[]} names */
  list: (names) =>
    names.length > 3
      ? `${names.slice(0, 3).join(', ')} ve ${names.length - 3} bölüm daha`
      : names.join(', '),
  /** @param {string} names */
  damaged: (names) =>
    `Okunamayan kayıt var: ${names}. Silinmedi, ancak borç sayılarına katılmıyor.`,
  /** @param {string} names */
  newer: (names) =>
    `Daha yeni bir sürümle yazılmış kayıt var: ${names}. Görmek ve borca katmak için uygulamayı güncelleyin.`,
  editRefused: 'Bu değişiklik yapılamadı, çünkü ait olduğu kayıt okunamıyor.',
  setAside: 'Yeniden gir',
  setAsideTitle: 'Kayıtlar yeniden girilsin mi?',
  /** @param {string} names */
  setAsideBody: (names) =>
    `Şunlar boş olarak açılır: ${names}. Boş günlerin namazları, siz işaretleyene kadar borç sayılır. Okunamayan kaydın bir kopyası cihazda saklanır.`,
  setAsideSettings: 'Ardından kaza takibi başlangıcını Ayarlar’da yeniden yazın.',
  setAsideConfirm: 'Boş olarak aç',
};
