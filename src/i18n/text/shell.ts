import { phrase } from '@/i18n/phrase';

export const shellText = {
  notSavedTitle: phrase('Your last changes are not saved', 'Son değişiklikleriniz kaydedilemedi'),
  notSaved: phrase(
    'They are kept while the app is open. Free some storage and try again.',
    'Uygulama açık kaldıkça korunur. Depolama alanı açıp yeniden deneyin.',
  ),
  cannotOpenTitle: phrase('Your data could not be opened', 'Verileriniz açılamadı'),
  cannotOpen: phrase('Nothing was changed or deleted.', 'Hiçbir şey değiştirilmedi ya da silinmedi.'),
  cannotStart: phrase(
    'Nothing was changed or deleted. If trying again does not help, save the data file, which may be repairable. Then reinstall the app or clear its data, and restore your last backup.',
    'Hiçbir şey değiştirilmedi ya da silinmedi. Yeniden denemek işe yaramazsa veri dosyasını kaydedin; onarılabilir. Ardından uygulamayı yeniden kurun ya da verilerini temizleyin ve son yedeğinizi geri yükleyin.',
  ),
  newerTitle: phrase('Update the app to open your data', 'Verilerinizi açmak için uygulamayı güncelleyin'),
  newer: phrase(
    'A newer version of the app saved it. Nothing was changed or deleted.',
    'Verileriniz uygulamanın daha yeni bir sürümüyle kaydedilmiş. Hiçbir şey değiştirilmedi ya da silinmedi.',
  ),
  saveDatabase: phrase('Save the data file', 'Veri dosyasını kaydet'),
  otherTabTitle: phrase('The app is open in another tab', 'Uygulama başka bir sekmede açık'),
  otherTab: phrase(
    'It runs in one tab at a time, so that no edit is lost. Close the other tab, or continue here.',
    'Hiçbir değişiklik kaybolmasın diye aynı anda tek sekmede çalışır. Diğer sekmeyi kapatın ya da burada devam edin.',
  ),
  continueHere: phrase('Continue here', 'Burada devam et'),
  otherTabStays: phrase(
    'If nothing happens, the other tab is asleep or has unsaved changes. Go to it and close it.',
    'Bir şey olmuyorsa diğer sekme uykudadır ya da kaydedilmemiş değişiklikleri vardır. O sekmeye geçip kapatın.',
  ),
  screenFailedTitle: phrase('This screen ran into a problem', 'Bu ekranda bir sorun oluştu'),
  screenFailed: phrase(
    'Your data is safe, and the rest of the app still works.',
    'Verileriniz güvende; uygulamanın geri kalanı çalışmaya devam ediyor.',
  ),
  undoLastEdit: phrase('Undo the last edit', 'Son değişikliği geri al'),
  updateReady: phrase('A new version is ready.', 'Yeni sürüm hazır.'),
  restart: phrase('Restart', 'Yeniden başlat'),
  tooLargeTitle: phrase('That change was not made', 'Bu değişiklik yapılmadı'),
  tooLarge: phrase(
    'The project would grow too large to export. Let like flats share their rooms, or split the project.',
    'Proje dışa aktarılamayacak kadar büyüyecekti. Benzer dairelerde ortak odalar kullanın ya da projeyi bölün.',
  ),
  notFoundTitle: phrase('This page is not here', 'Bu sayfa bulunamadı'),
  notFound: phrase('It may have been deleted.', 'Silinmiş olabilir.'),
};

/** What the projects list and Settings say of files. The rest loads with the screens that handle them. */
export const dataText = {
  title: phrase('Backup and files', 'Yedekleme ve dosyalar'),
  hint: phrase('Back up, restore, import, the bin', 'Yedek alma, geri yükleme, içe aktarma, çöp kutusu'),
  importProject: phrase('Import a project', 'Proje içe aktar'),
  exportProject: phrase('Export the project file', 'Proje dosyasını dışa aktar'),
  notBackedUp: phrase(
    '{count} projects have changes that are in no backup.',
    '{count} projede yedeklenmemiş değişiklik var.',
    '1 project has changes that are in no backup.',
  ),
  saveToFolder: phrase('Save to a folder', 'Klasöre kaydet'),
  notDelivered: phrase(
    'The file could not be made. Free some storage and try again.',
    'Dosya oluşturulamadı. Depolama alanı açıp yeniden deneyin.',
  ),
  backUp: phrase('Back up', 'Yedek al'),
  later: phrase('Later', 'Sonra'),
};
