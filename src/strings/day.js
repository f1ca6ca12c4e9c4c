export const dayText = {
  todayTitle: 'Bugün',
  title: 'Günün kaydı',
  previous: 'Önceki gün',
  next: 'Sonraki gün',
  future: 'Bu gün henüz gelmedi; günü gelince işaretleyebilirsiniz.',
  unreadable: 'Bu ayın kayıtları okunamadığı için gün değiştirilemiyor.',
  untracked: 'Bu gün kaza takibinden önce; boş kalan namazlar borç sayılmaz.',
  firstDay: 'Takip bugün başladı. Bugün kıldığınız namazları işaretleyin.',
  lastNight: 'Dünün yatsısı',
  lastNightHint: 'Yatsı ve vitir imsak vaktine kadar kılınabilir.',
  tickedYesterday: 'Dün için işaretlendi.',
  exempt: 'Özel hâl',
  exemptHint: 'Bu günün kılınmayan namazları borç sayılmaz.',
  impossibleTitle: 'Böyle bir gün yok',
  impossible:
    'Bu tarih takvimde bulunmuyor. Takvim, 14 Mart 1937 ile 16 Kasım 2077 arasını kapsar.',
  clockTitle: 'Cihazın tarihini denetleyin',
  whichDay: {
    title: 'Hangi gün için?',
    body: 'Saat gece yarısını geçti ve dünün yatsısı ya da vitri henüz işaretlenmedi.',
    forYesterday: 'Dün için',
    forToday: 'Bugün için',
  },
  fastCompleted: {
    title: 'Oruç iftara kadar tamamlandı mı?',
    body: 'Özel hâl iftardan önce başladıysa oruç “Mazeretli” olarak kaydedilir.',
  },
};
