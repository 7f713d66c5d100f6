import { phrase } from '@/i18n/phrase';

export const settingsText = {
  general: phrase('Language and units', 'Dil ve birimler'),
  generalHint: phrase('Theme, kW or kcal/h, currency', 'Tema, kW ya da kcal/h, para birimi'),
  disclaimerHint: phrase('What the results are, and what they are not', 'Sonuçların kapsamı ve sınırları'),
  language: phrase('Language', 'Dil'),
  theme: phrase('Theme', 'Tema'),
  device: phrase('As the device', 'Cihaz ayarı'),
  light: phrase('Light', 'Açık'),
  dark: phrase('Dark', 'Koyu'),
  units: phrase('Units', 'Birimler'),
  power: phrase('Heat', 'Isı'),
  pressure: phrase('Head and pressure drop', 'Basma yüksekliği ve basınç kaybı'),
  flow: phrase('Flow', 'Debi'),
  unitsNote: phrase(
    'Units change only what you see and type. Vessel and valve pressures stay in bar.',
    'Birimler yalnızca görünümü ve girişi değiştirir. Tank ve ventil basınçları bar olarak kalır.',
  ),
  currency: phrase('Default currency', 'Varsayılan para birimi'),
  basis: phrase('Capacity lists and factors', 'Kapasite listeleri ve katsayılar'),
  basisHint: phrase('Boiler sizes, tank sizes, W/m²', 'Kazan, boyler, W/m²'),
  boilerSizes: phrase('Boiler sizes', 'Kazan kapasiteleri'),
  tankSizes: phrase('Tank sizes', 'Boyler hacimleri'),
  newBoilerSize: phrase('New boiler size', 'Yeni kazan kapasitesi'),
  newTankSize: phrase('New tank size', 'Yeni boyler hacmi'),
  addSize: phrase('Add to the list', 'Listeye ekle'),
  removeSize: phrase('Remove {size}', 'Sil: {size}'),
  lastSize: phrase(
    'The list cannot be empty. Add another size first.',
    'Liste boş bırakılamaz. Önce başka bir değer ekleyin.',
  ),
  alreadyListed: phrase('This size is already in the list.', 'Bu değer listede zaten var.'),
  listFull: phrase('A list holds at most {max} sizes.', 'Listede en çok {max} değer olabilir.'),
  restoreDefaults: phrase('Restore the app’s lists and factors', 'Uygulamanın liste ve katsayılarına dön'),
  defaultsRestored: phrase('The app’s lists and factors are back', 'Uygulamanın liste ve katsayılarına dönüldü'),
  projectsDiffer: phrase(
    '{count} projects keep other lists or factors. Updating them can change their loads and plant.',
    '{count} proje farklı liste ya da katsayı kullanıyor. Güncellerseniz yükleri ve cihaz seçimleri değişebilir.',
    'One project keeps other lists or factors. Updating it can change its load and plant.',
  ),
  updateProjects: phrase('Update existing projects', 'Mevcut projeleri güncelle'),
};

export const disclaimerParagraphs = [
  phrase(
    'Counts, capacities and volumes come from lists that you can edit. They are independent of any brand, and confirm no real product’s performance or suitability.',
    'Adet, kapasite ve hacim önerileri, düzenleyebildiğiniz listelerden gelir. Markadan bağımsızdır; gerçek bir ürünün performansını ya da uygunluğunu doğrulamaz.',
  ),
  phrase(
    'Diagrams are sample principle drawings. They are not to scale, and are no installation or construction drawings.',
    'Şemalar örnek prensip şemasıdır; ölçekli montaj ya da uygulama projesi değildir.',
  ),
  phrase(
    'The calculations follow the methods of the standards that they name, taken from secondary sources. They are not certified.',
    'Hesaplar, adı geçen standartların ikincil kaynaklardan alınan yöntemlerini izler; belgelendirilmiş değildir.',
  ),
  phrase(
    'Products, prices and stock are what you enter. The app fetches nothing, collects no data and keeps everything on this device.',
    'Ürün, fiyat ve stok bilgileri sizin girdiklerinizdir. Uygulama internetten veri almaz, veri toplamaz ve her şeyi bu cihazda saklar.',
  ),
];
