import type { FileProblem } from '@/core/files/problems';
import { phrase, type PhraseTable } from '@/i18n/phrase';

export const fileProblemText: PhraseTable<FileProblem['code']> = {
  emptyFile: phrase('The file is empty. Ask for it again.', 'Dosya boş. Yeniden gönderilmesini isteyin.'),
  tooLarge: phrase('The file is larger than {limit} MB.', 'Dosya {limit} MB sınırını aşıyor.'),
  tooManyRecords: phrase('The project has more than {limit} records.', 'Proje {limit} kayıt sınırını aşıyor.'),
  notText: phrase(
    'The file is cut off or is not UTF-8 text. If it was edited, save it as UTF-8.',
    'Dosya yarım kalmış ya da UTF-8 metni değil. Düzenlendiyse UTF-8 olarak kaydedin.',
  ),
  notJson: phrase('The file is cut off or is not JSON.', 'Dosya yarım kalmış ya da JSON biçiminde değil.'),
  foreignFile: phrase('This file was not made by this app.', 'Bu dosya, bu uygulamayla oluşturulmamış.'),
  wrongVersion: phrase('The file’s version is missing or unknown.', 'Dosyanın sürümü eksik ya da tanınmıyor.'),
  newerVersion: phrase(
    'The file is from a newer version of the app. Update the app to open it.',
    'Dosya, uygulamanın daha yeni bir sürümüyle oluşturulmuş. Açmak için uygulamayı güncelleyin.',
  ),
  damagedBackup: phrase('The backup is cut off or damaged.', 'Yedek dosyası yarım kalmış ya da bozulmuş.'),
  unknownProduct: phrase(
    'A quote refers to a product that is not in the file.',
    'Bir teklif, dosyada olmayan bir ürüne bağlı.',
  ),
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
    'Daireler geçerli bir bina oluşturmuyor: katlarını ve sıralarını kontrol edin.',
  ),
};
