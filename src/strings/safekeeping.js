export const safekeepingText = {
  offer: 'Tarayıcı kayıtlarınızı silebilir.',
  accept: 'Koru',
  title: 'Kayıtları koru',
  why: 'Safari, yedi gün açılmayan sitelerin verilerini siler; diğer tarayıcılar da yer azalınca silebilir. Bunlardan biri kayıtlarınızı korur.',
  install: {
    title: 'Ana ekrana ekleyin',
    body: 'iPhone’da Paylaş’a, sonra “Ana Ekrana Ekle”ye dokunun. Oradaki defter boş açılır: önce burada bir yedek kaydedin, sonra orada “Kayıtlarım var” ile yükleyin.',
  },
};
