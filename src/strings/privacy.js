export const privacyText = {
  title: 'Gizlilik',
  sections: [
    [
      'Reklam ve izleme yok',
      'Uygulamada reklam ya da kullanım ölçümü yoktur. Kayıtlarınız satılmaz, kimseyle paylaşılmaz.',
    ],
    [
      'Giriş yapmazsanız',
      'Kayıtlarınız cihazınızda ve, açıksa, telefonunuzun kendi yedeğinde durur. Uygulama sunucudan yalnızca altın ve döviz fiyatlarını ister; bu istekte hiçbir kaydınız yoktur.',
    ],
    [
      'Giriş yaparsanız',
      'Namaz, kaza, oruç, özel hâl ve zekât kayıtlarınız ile cinsiyet, seçtiğiniz yer ve hatırlatma ayarlarınız uygulamanın sunucusunda, bir hesap numarası altında, şifrelenerek saklanır. Diğer kullanıcılar bunları göremez. Anahtar sunucuda olduğundan kayıtlar uçtan uca şifreli değildir; sunucuyu işleten teknik olarak erişebilir. Birden çok cihazınız olup olmadığını bilmek için son cihazınızın rastgele numarası ve son eşitleme zamanları da tutulur.',
    ],
    [
      'Ortak cihaz',
      'Cihazınızda başkası giriş yaparsa defteriniz silinmez; siz yeniden girene kadar cihazda, görünmeden saklanır.',
    ],
    [
      'Google',
      'Girişi Google’ın Firebase hizmeti doğrular; adınızı ve hesap adresinizi o saklar. İbadet kayıtlarınız Google’a gönderilmez.',
    ],
    [
      'Silmek',
      'Ayarlar’daki “Buluttaki verileri sil” sunucudaki bütün kayıtlarınızı siler. Yalnızca hesap numarası ve silme zamanı kalır; diğer cihazlarınız silindiğini böyle öğrenir. Sunucunun yedeklerindeki kopyalar, o yedekler yenilenene kadar durabilir.',
    ],
  ],
};
