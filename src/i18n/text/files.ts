import { phrase } from '@/i18n/phrase';

export const fileText = {
  checking: phrase('Checking the file…', 'Dosya denetleniyor…'),
  refused: phrase('This file cannot be used', 'Bu dosya kullanılamıyor'),
  unreadable: phrase('The file could not be read.', 'Dosya okunamadı.'),
  unchanged: phrase('Your data is unchanged.', 'Verilerinizde değişiklik yapılmadı.'),
  chooseAnother: phrase('Choose another file', 'Başka dosya seç'),
  units: phrase('Flats and shops', 'Bağımsız bölüm'),
  rooms: phrase('Rooms entered', 'Girilen oda'),
  lastEdited: phrase('Last edited', 'Son düzenleme'),
  quotes: phrase('Quotes', 'Teklifler'),
  asCopy: phrase(
    'It is added as a new project. Nothing of yours is replaced.',
    'Yeni bir proje olarak eklenir. Mevcut kayıtlarınız değişmez.',
  ),
  import: phrase('Import', 'İçe aktar'),
  importing: phrase('Importing…', 'İçe aktarılıyor…'),

  withPrices: phrase('Include purchase prices', 'Alış fiyatlarını da ekle'),
  withPricesHint: phrase(
    'Suppliers’ quotes, labour, margin, exchange rates and product notes',
    'Tedarikçi teklifleri, işçilik, kâr oranı, kurlar ve ürün notları',
  ),
  exportHint: phrase(
    'One file that this app can import on any device.',
    'Bu uygulamanın her cihazda içe aktarabileceği tek bir dosya.',
  ),
  preparing: phrase('Preparing the file…', 'Dosya hazırlanıyor…'),
  export: phrase('Export', 'Dışa aktar'),
};

export const backupText = {
  fileName: phrase('Plumbing Calculation backup {day}', 'Tesisat Hesabı yedeği {day}'),
  lastBackup: phrase('Last backup', 'Son yedek'),
  never: phrase('None yet', 'Henüz yok'),
  upToDate: phrase('No project has changed since.', 'O günden beri değişen proje yok.'),
  onlyHere: phrase('Your work is only on this device.', 'Çalışmalarınız yalnızca bu cihazda.'),
  holds: phrase(
    'A backup holds all projects, products, quotes and settings. Keep it somewhere other than this device.',
    'Yedek; tüm projeleri, ürünleri, teklifleri ve ayarları içerir. Bu cihazın dışında bir yerde saklayın.',
  ),
  flawed: phrase('This backup would not restore', 'Bu yedek geri yüklenemez'),
  restoreFrom: phrase('Restore from a backup', 'Yedekten geri yükle'),
  restoreHint: phrase('Replaces what is on this device', 'Bu cihazdaki verilerin yerine geçer'),
  importHint: phrase('Adds a copy from a project file', 'Proje dosyasından bir kopya ekler'),
  backupOf: phrase('Backup of', 'Yedeğin tarihi'),
  replaces: phrase(
    'This replaces all projects, products, quotes and settings on this device. A copy of them is kept, and you can go back to it in Settings.',
    'Bu cihazdaki tüm projeler, ürünler, teklifler ve ayarlar değiştirilir. Şimdiki hâllerinin bir kopyası saklanır; Ayarlar’dan geri dönebilirsiniz.',
  ),
  restore: phrase('Restore', 'Geri yükle'),
  restoring: phrase('Restoring…', 'Geri yükleniyor…'),
  restored: phrase('Your data was restored.', 'Verileriniz geri yüklendi.'),
  copies: phrase('Kept copies', 'Saklanan kopyalar'),
  copiesNote: phrase('The last three are kept on this device.', 'Son üç kopya bu cihazda saklanır.'),
  restoreCopy: phrase('Before a restore', 'Geri yüklemeden önce'),
  migrationCopy: phrase('Before an app update', 'Uygulama güncellemesinden önce'),
  projectCount: phrase('{count} projects', '{count} proje', '1 project'),
  goBackTitle: phrase('Go back to this copy?', 'Bu kopyaya dönülsün mü?'),
  goBack: phrase('Go back to it', 'Kopyaya dön'),
  mayBeCleared: phrase(
    'This browser may clear the app’s data when space runs low or it goes unused. Install the app from the browser’s menu, and back up often.',
    'Bu tarayıcı, yer azaldığında ya da uzun süre kullanılmadığında uygulamanın verilerini silebilir. Uygulamayı tarayıcı menüsünden yükleyin ve sık sık yedek alın.',
  ),
};

export const binText = {
  title: phrase('Bin', 'Çöp kutusu'),
  hint: phrase('Deleted projects, products and quotes', 'Silinen projeler, ürünler ve teklifler'),
  emptyTitle: phrase('The bin is empty', 'Çöp kutusu boş'),
  empty: phrase(
    'Projects, products and quotes that you delete wait here until you bring them back or delete them for good.',
    'Sildiğiniz projeler, ürünler ve teklifler, siz geri getirene ya da kalıcı olarak silene kadar burada bekler.',
  ),
  project: phrase('Project', 'Proje'),
  product: phrase('Product', 'Ürün'),
  productWithQuotes: phrase('Product with {count} quotes', 'Ürün ve {count} teklifi', 'Product with 1 quote'),
  quoteFor: phrase('Quote for {product}', 'Teklif: {product}'),
  deletedOn: phrase('Deleted on {day}', '{day} tarihinde silindi'),
  bringBack: phrase('Bring back: {name}', 'Geri getir: {name}'),
  broughtBack: phrase('Brought back: {name}', 'Geri getirildi: {name}'),
  deleteOne: phrase('Delete for good: {name}', 'Kalıcı olarak sil: {name}'),
  emptyBin: phrase('Empty the bin', 'Çöp kutusunu boşalt'),
  deleteTitle: phrase('Delete for good?', 'Kalıcı olarak silinsin mi?'),
  deleteNamed: phrase('“{name}” cannot be brought back afterwards.', '“{name}” bir daha geri getirilemez.'),
  deleteAll: phrase(
    'These {count} items cannot be brought back afterwards.',
    'Bu {count} kayıt bir daha geri getirilemez.',
  ),
  delete: phrase('Delete for good', 'Kalıcı olarak sil'),
};
