import type { FileProblem } from '@/core/project/file';
import { phrase, type PhraseTable } from '@/i18n/phrase';

export const fileProblemText: PhraseTable<FileProblem['code']> = {
  notJson: phrase('The file is cut off or is not JSON.', 'Dosya yarım kalmış ya da JSON biçiminde değil.'),
  foreignFile: phrase('This is not a project file of this app.', 'Bu dosya, bu uygulamanın proje dosyası değil.'),
  wrongVersion: phrase('This app cannot read that version of the file.', 'Uygulama bu dosya sürümünü okuyamıyor.'),
  badValue: phrase('A value is missing or not allowed: {path}.', 'Eksik ya da geçersiz değer: {path}.'),
  unknownPlace: phrase('The province or district is unknown.', 'İl ya da ilçe tanınmıyor.'),
  outdoorMissing: phrase('The district needs an outdoor temperature.', 'İlçe için dış hesap sıcaklığı gerekli.'),
  indoorNotAboveOutdoor: phrase(
    'The indoor temperature must be above the outdoor one.',
    'İç ortam sıcaklığı dış hesap sıcaklığından yüksek olmalıdır.',
  ),
  repeatedId: phrase('Two records have the same id.', 'İki kayıt aynı kimliği taşıyor.'),
  unknownLayout: phrase(
    'A flat refers to rooms that are not in the file.',
    'Bir daire, dosyada olmayan odalara bağlı.',
  ),
  impossibleBuilding: phrase(
    'The flats do not make a building: check their floors and order.',
    'Daireler geçerli bir bina oluşturmuyor: katlarını ve sıralarını denetleyin.',
  ),
};
