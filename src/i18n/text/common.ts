import type { Status } from '@/core/design/results';
import { phrase, type Phrase } from '@/i18n/phrase';

export const commonText = {
  appName: phrase('Plumbing Calculation', 'Tesisat Hesabı'),
  create: phrase('Create', 'Oluştur'),
  open: phrase('Open', 'Aç'),
  save: phrase('Save', 'Kaydet'),
  done: phrase('Done', 'Tamam'),
  cancel: phrase('Cancel', 'Vazgeç'),
  close: phrase('Close', 'Kapat'),
  delete: phrase('Delete', 'Sil'),
  deleted: phrase('Deleted: {name}', 'Silindi: {name}'),
  duplicate: phrase('Duplicate', 'Çoğalt'),
  clear: phrase('Clear', 'Temizle'),
  share: phrase('Share', 'Paylaş'),
  back: phrase('Back', 'Geri'),
  next: phrase('Next', 'İleri'),
  finish: phrase('Finish', 'Bitir'),
  undo: phrase('Undo', 'Geri al'),
  redo: phrase('Redo', 'Yinele'),
  retry: phrase('Try again', 'Yeniden dene'),
  discard: phrase('Discard', 'Kaydetmeden çık'),
  unsavedTitle: phrase('Leave without saving?', 'Kaydetmeden çıkılsın mı?'),
  unsaved: phrase('What you entered here will be lost.', 'Burada girdiğiniz bilgiler kaybolacak.'),
  saving: phrase('Saving…', 'Kaydediliyor…'),
  writeFailed: phrase(
    'This could not be saved, and nothing was changed. Free some storage and try again.',
    'Kaydedilemedi; hiçbir değişiklik yapılmadı. Depolama alanı açıp yeniden deneyin.',
  ),
  loading: phrase('Loading…', 'Yükleniyor…'),
  noMatches: phrase('Nothing matches this search.', 'Bu aramaya uyan kayıt yok.'),
  name: phrase('Name', 'Ad'),
  notes: phrase('Notes', 'Notlar'),
  total: phrase('Total', 'Toplam'),
  optional: phrase('Optional', 'İsteğe bağlı'),
  typed: phrase('Typed', 'Elle girildi'),
  calculated: phrase('Calculated', 'Hesaplanan'),
  assumed: phrase('Assumed', 'Kabul'),
  assumptions: phrase('Assumptions', 'Kabuller'),
  resetToCalculated: phrase('Reset to calculated: {value}', 'Hesaplanan değere dön: {value}'),
  resetToAssumed: phrase('Reset to assumed: {value}', 'Kabul değerine dön: {value}'),
  flipSign: phrase('Change the sign', 'İşareti değiştir'),
  howCalculated: phrase('How was this calculated?', 'Nasıl hesaplandı?'),
  note: phrase('Note', 'Not'),
  check: phrase('Check: {fields}', 'Kontrol edin: {fields}'),
  fillIn: phrase('Fill it in', 'Bilgiyi gir'),
  goTo: phrase('Go to {place}', '{place} sayfasına git'),
  disclaimerTitle: phrase('Disclaimer', 'Yasal uyarı'),
  disclaimer: phrase(
    'Results are preliminary. A qualified engineer must verify the final selection against project conditions and current manufacturer data.',
    'Sonuçlar ön hesap niteliğindedir. Kesin seçim, proje koşullarına ve güncel üretici verilerine göre yetkili bir mühendis tarafından doğrulanmalıdır.',
  ),
};

export const statusText: Record<Status, Phrase> = {
  ok: phrase('OK', 'Uygun'),
  warning: phrase('Warning', 'Uyarı'),
  missing: phrase('Missing data', 'Eksik bilgi'),
  disabled: phrase('Disabled', 'Devre dışı'),
};

export const tabText = {
  projects: phrase('Projects', 'Projeler'),
  calculators: phrase('Calculators', 'Hesaplamalar'),
  products: phrase('Products', 'Ürünler'),
  quotes: phrase('My Quotes', 'Tekliflerim'),
  settings: phrase('Settings', 'Ayarlar'),
};

/** A project's screens. */
export const sectionText = {
  overview: phrase('Overview', 'Genel bakış'),
  building: phrase('Building and flats', 'Bina ve daireler'),
  draft: phrase('System draft', 'Sistem taslağı'),
  rooms: phrase('Rooms & circuits', 'Odalar ve devreler'),
  network: phrase('Pipes and balancing', 'Borular ve balans'),
  diagram: phrase('Principle diagram', 'Prensip şeması'),
  whatIf: phrase('What if', 'Yalıtım karşılaştırması'),
  calculations: phrase('Saved calculations', 'Kayıtlı hesaplar'),
  parts: phrase('Parts list', 'Malzeme listesi'),
  offers: phrase('Offers and price', 'Teklifler ve fiyat'),
  share: phrase('Share', 'Paylaş'),
  basis: phrase('Lists and factors', 'Listeler ve katsayılar'),
};
