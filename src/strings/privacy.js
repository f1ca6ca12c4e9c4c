const OPERATOR = process.env.EXPO_PUBLIC_OPERATOR_NAME;

/** A build with real sign-in cannot be made without it. */
const operatorLine =
  OPERATOR && `Veri sorumlusu: ${OPERATOR}. İletişim: ${process.env.EXPO_PUBLIC_OPERATOR_CONTACT}`;

export const consentText = {
  title: 'Buluta ne yüklenir?',
  lines: [
    'Namaz, kaza, oruç ve zekât kayıtlarınız, özel hâl günleriniz ve ayarlarınız uygulamanın sunucusuna yüklenir. Bunlar ibadetinize ve sağlığınıza ilişkin özel verilerdir; yalnızca yedekleme ve eşitleme için kullanılır.',
    'Girişinizi Google’ın Firebase hizmeti doğrular ve hesap adresinizi saklar.',
    'Onayınızı Ayarlar’daki “Buluttaki verileri sil” ya da “Hesabımı sil” ile istediğiniz zaman geri alabilirsiniz.',
    ...(operatorLine ? [operatorLine] : []),
  ],
  accept: 'Kabul ediyorum',
};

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
      'Namaz, kaza, oruç, özel hâl ve zekât kayıtlarınız ile cinsiyet, mezhep, seçtiğiniz yer ve hatırlatma ayarlarınız uygulamanın sunucusunda, bir hesap numarası altında, şifrelenerek saklanır. Diğer kullanıcılar bunları göremez. Anahtar sunucuda olduğundan kayıtlar uçtan uca şifreli değildir; sunucuyu işleten teknik olarak erişebilir. Birden çok cihazınız olup olmadığını bilmek için son cihazınızın rastgele numarası ve son eşitleme zamanları da tutulur.',
    ],
    [
      'Ortak cihaz',
      'Cihazınızda başkası giriş yaparsa defteriniz silinmez; siz yeniden girene kadar cihazda, görünmeden saklanır.',
    ],
    [
      'Google ve Apple',
      'Girişi, Apple ile yapılanı da, Google’ın Firebase hizmeti doğrular; adınızı ve hesap adresinizi o saklar. İbadet kayıtlarınız ikisine de gönderilmez.',
    ],
    [
      'Silmek',
      'Ayarlar’daki “Buluttaki verileri sil” sunucudaki bütün kayıtlarınızı siler ve onayınızı geri alır; “Hesabımı sil” Firebase’deki hesabınızı da siler. Sunucuda yalnızca hesap numarası ve silme zamanı kalır; diğer cihazlarınız silindiğini böyle öğrenir. Sunucunun yedeklerindeki kopyalar, o yedekler yenilenene kadar durabilir.',
    ],
    ...(operatorLine ? [['Kime başvurulur', operatorLine]] : []),
  ],
};
