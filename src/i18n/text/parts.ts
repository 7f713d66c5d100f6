import { phrase } from '@/i18n/phrase';

export const partsText = {
  materials: phrase('Materials and shipping', 'Malzeme ve nakliye'),
  toBuy: phrase('To buy', 'Alınacak malzeme'),
  lineUnit: phrase('lines', 'kalem'),
  noPricesYet: phrase('No prices yet. Enter a supplier’s offer.', 'Henüz fiyat yok. Tedarikçi teklifi girin.'),
  unpriced: phrase(
    '{count} of {total} lines have no price',
    '{total} kalemin {count} tanesi fiyatsız',
    '1 of {total} lines has no price',
  ),
  incomplete: phrase('{label} (incomplete)', '{label} (eksik)'),
  allPriced: phrase('All {count} lines priced', '{count} kalemin tamamı fiyatlı', 'Its one line is priced'),
  plantRoomOnly: phrase('Only the plant room', 'Yalnızca kazan dairesi'),
  plantRoomOnlyHint: phrase(
    'The building keeps its pipes and radiators or floor loops. Pumps and the vessel are still sized for new ones: check them against what is there.',
    'Binanın boruları, radyatörleri ya da yerden ısıtması yerinde kalır. Pompalar ve genleşme tankı yine yeni tesisata göre hesaplanır; mevcut tesisatla karşılaştırın.',
  ),
  waste: phrase('Pipe waste allowance', 'Boru fire payı'),
  notListed: phrase(
    'Not in the list unless you add them: flue, gas line, controls, plant-room pipework, fittings, insulation and screed.',
    'Siz eklemedikçe listede yoktur: baca, gaz hattı, otomasyon, kazan dairesi borulaması, ek parçalar, yalıtım ve şap.',
  ),
  addLine: phrase('Add a line', 'Kalem ekle'),
  editLine: phrase('Edit line', 'Kalemi düzenle'),
  lineDeleted: phrase('Line deleted', 'Kalem silindi'),
  quantity: phrase('Quantity', 'Miktar'),
  quantityIn: phrase('Quantity, {unit}', 'Miktar, {unit}'),
  designHas: phrase('Typed; the design has {count}', 'Elle girildi; tasarımda {count}'),
  strike: phrase('Leave out', 'Listeden çıkar'),
  strikeHint: phrase(
    'For what you have already, or a pump built into the boiler',
    'Elinizde olan malzeme ya da kazana dahil pompa için',
  ),
  struck: phrase('Left out', 'Çıkarıldı'),
  unsized: phrase('Not sized yet', 'Henüz boyutlandırılmadı'),
  noPrice: phrase('No price', 'Fiyat yok'),
  chooseProduct: phrase('Choose from my products', 'Ürünlerimden seç'),
  chooseOther: phrase('Choose another product', 'Başka ürün seç'),
  makeProduct: phrase('Make a product from this line', 'Bu kalemden ürün oluştur'),
  untie: phrase('Untie the product', 'Ürün bağlantısını kaldır'),
  tieHint: phrase(
    'A product brings its quotes, and its capacity becomes the assigned one in the design.',
    'Ürün, tekliflerini getirir; kapasitesi tasarımda seçilen kapasite olur.',
  ),
  productGone: phrase('Product deleted', 'Ürün silinmiş'),
  productGoneNote: phrase(
    'The product of this line is no longer among your products. Choose another, or make one.',
    'Bu kalemin ürünü artık ürünleriniz arasında yok. Başka bir ürün seçin ya da yenisini oluşturun.',
  ),
  undersized: phrase('Product too small', 'Ürün yetersiz'),
  differs: phrase('Product differs from the design', 'Ürün tasarımdan farklı'),
  differsNote: phrase(
    'The product is {product}, but the design uses {design}. Its price is for the product.',
    'Ürün {product}, tasarımda ise {design} kullanılıyor. Fiyat ürüne aittir.',
  ),
  useProduct: phrase('Use the product’s', 'Ürünün değerini kullan'),
  uncheckedNote: phrase(
    'The design needs {design}. The product gives no usable figure for part of that, so that part is not checked.',
    'Tasarım {design} gerektiriyor. Üründe bunun karşılığı eksik ya da farklı birimde; eksik değer kontrol edilmedi.',
  ),
  knownProducts: phrase(
    '{count} lines match products that you have quotes for.',
    '{count} kalem, teklifi olan ürünlerinizle eşleşiyor.',
    '1 line matches a product that you have quotes for.',
  ),
  tieKnown: phrase('Use them', 'Eşleştir'),
};
