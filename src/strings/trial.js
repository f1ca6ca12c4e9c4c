// Only the local trial's build has these.
export const trialText = {
  title: 'Yerel deneme',
  body: 'Bu, gerçek Google girişi değildir; şifre sorulmaz. Aynı adresi yazan herkes aynı kayıtları görür.',
  email: 'E-posta',
  hint: 'Örnek: ayse@example.com',
  notAnAddress: 'ayse@example.com gibi bir adres yazın.',
  next: 'Devam',
};
