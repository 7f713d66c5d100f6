import { phrase } from '@/i18n/phrase';

export const bookText = {
  loadFailed: phrase('Your products and quotes could not be read.', 'Ürünleriniz ve teklifleriniz okunamadı.'),
  tooLong: phrase('At most {max} characters.', 'En çok {max} karakter.'),
  notAllowed: phrase('This value cannot be used.', 'Bu değer kullanılamaz.'),
  undoFailed: phrase('It could not be brought back', 'Geri getirilemedi'),
};

export const productText = {
  product: phrase('Product', 'Ürün'),
  newProduct: phrase('New product', 'Yeni ürün'),
  editProduct: phrase('Edit product', 'Ürünü düzenle'),
  deleteProduct: phrase('Delete product', 'Ürünü sil'),
  searchProducts: phrase('Search products', 'Ürün ara'),
  emptyTitle: phrase('No products yet', 'Henüz ürün yok'),
  empty: phrase(
    'Record what you buy, then compare your suppliers’ quotes for it. A project’s parts list makes products for you too.',
    'Aldığınız ürünleri kaydedin, tedarikçi tekliflerini karşılaştırın. Projenin malzeme listesinden de ürün oluşturabilirsiniz.',
  ),
  choose: phrase('Choose a product', 'Ürün seçin'),
  category: phrase('Category', 'Kategori'),
  brand: phrase('Brand', 'Marka'),
  model: phrase('Model', 'Model'),
  nominal: phrase('Nominal capacity', 'Nominal kapasite'),
  noCapacity: phrase('No capacity entered', 'Kapasite girilmedi'),
  unit: phrase('Unit', 'Birim'),
  noUnit: phrase('None', 'Birimsiz'),
  kvUnit: phrase('Kvs, m³/h', 'Kvs, m³/h'),
  head: phrase('Head at that flow', 'Bu debide basma yüksekliği'),
  quoteCount: phrase('{count} quotes', '{count} teklif', '1 quote'),
  noQuotes: phrase('No quotes', 'Teklif yok'),
  usedIn: phrase('Used in', 'Kullanıldığı projeler'),
  deleteTitle: phrase('Delete “{name}”?', '“{name}” silinsin mi?'),
  deleteAlone: phrase('It has no quotes.', 'Bu ürüne ait teklif yok.'),
  deleteWithQuotes: phrase(
    'Its {count} quotes will be deleted with it.',
    'Bu ürüne ait {count} teklif de silinecek.',
    'Its 1 quote will be deleted with it.',
  ),
  deleteUsed: phrase(
    'It is used in: {projects}. The line stays in the parts list with its capacity, but without a price.',
    'Kullanıldığı projeler: {projects}. Satır, kapasitesiyle birlikte malzeme listesinde kalır; fiyatı kalkar.',
  ),
  deleted: phrase('Product deleted', 'Ürün silindi'),
};
