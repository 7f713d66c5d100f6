import type { SourcePart } from '@/core/calculators/projectSources';
import { phrase, type Phrase } from '@/i18n/phrase';

export const calculatorScreenText = {
  search: phrase('Search calculators', 'Hesaplama ara'),
  mode: phrase('Mode', 'Hesap türü'),
  preliminary: phrase('Preliminary calculation', 'Ön hesap'),
  warnings: phrase('{count} warnings', '{count} uyarı var', 'One warning'),
  example: phrase('Example', 'Örnek değer'),
  moreResults: phrase('For more results, enter: {names}', 'Diğer sonuçlar için girin: {names}'),
  unusual: phrase('Usually {min} to {max}', 'Olağan aralık: {min} – {max}'),
  ownInUse: phrase(
    '{count} of the assumptions below have been changed, and count here too.',
    'Aşağıdaki kabullerden {count} tanesi değiştirildi; bu hesapta da geçerli.',
    'One of the assumptions below has been changed, and counts here too.',
  ),
  resetAll: phrase('Reset the assumptions', 'Kabulleri sıfırla'),
  changed: phrase('Changed', 'Değiştirildi'),
  resetOne: phrase('Reset: {label}', 'Sıfırla: {label}'),
  editInPro: phrase('Change them in Pro mode', 'Detaylı hesapta değiştir'),
  startOver: phrase('Start over', 'Baştan başla'),
  startedOver: phrase('Back to the example', 'Örnek değerlere dönüldü'),

  fill: phrase('Fill from project', 'Projeden doldur'),
  filled: phrase('Filled from {name}', 'Dolduruldu: {name}'),
  choosePart: phrase('Choose the part to take', 'Alınacak bölümü seçin'),
  nothingToFill: phrase(
    'This project has nothing for this calculator yet.',
    'Bu projede bu hesap için henüz veri yok.',
  ),
  readFailed: phrase('The project could not be read. Try again.', 'Proje okunamadı. Yeniden deneyin.'),
  saveToProject: phrase('Save to project', 'Projeye kaydet'),
  saved: phrase('Saved to {name}', 'Kaydedildi: {name}'),
  recordName: phrase('Name of this calculation', 'Hesabın adı'),
  chooseProject: phrase('Choose the project', 'Projeyi seçin'),
  noProjects: phrase('No projects yet', 'Henüz proje yok'),
  noProjectsHint: phrase(
    'Create one first. What you typed here will be kept.',
    'Önce bir proje oluşturun. Burada girdikleriniz korunur.',
  ),

  withWorking: phrase('Include the working', 'Hesap adımlarını ekle'),
  copy: phrase('Copy', 'Kopyala'),
  copied: phrase('Copied', 'Kopyalandı'),
  shareFailed: phrase(
    'That did not work. Select the text and copy it instead.',
    'İşlem yapılamadı. Metni seçip elle kopyalayın.',
  ),

  noRecords: phrase('No saved calculations', 'Kayıtlı hesap yok'),
  noRecordsHint: phrase(
    'A new one starts from this project’s figures, goes into its report, and says so when the project changes.',
    'Yeni hesap bu projenin değerleriyle başlar, rapora girer ve proje değişince sizi uyarır.',
  ),
  newRecord: phrase('New calculation', 'Yeni hesap'),
  outOfDate: phrase('Out of date', 'Güncel değil'),
  update: phrase('Recalculate', 'Yeniden hesapla'),
  keep: phrase('Keep my figures', 'Değerlerimi koru'),
  deleteOne: phrase('Delete: {name}', 'Sil: {name}'),
};

export const sourcePartNames: Record<SourcePart, Phrase> = {
  building: phrase('Whole building', 'Tüm bina'),
  ufh: phrase('Underfloor circuit', 'Yerden ısıtma devresi'),
  radiators: phrase('Radiator circuit', 'Radyatör devresi'),
  outerWall: phrase('Outer wall, to TS 825:2024', 'Dış duvar (TS 825:2024 hedefi)'),
  underAttic: phrase('Roof, to TS 825:2024', 'Çatı (TS 825:2024 hedefi)'),
  overBasement: phrase('Floor, to TS 825:2024', 'Döşeme (TS 825:2024 hedefi)'),
};
