import { phrase } from '@/i18n/phrase';

export const shellText = {
  notSavedTitle: phrase('Your last changes are not saved', 'Son değişiklikleriniz kaydedilemedi'),
  notSaved: phrase(
    'They are kept while the app is open. Free some storage and try again.',
    'Uygulama açık kaldıkça korunur. Depolama alanı açıp yeniden deneyin.',
  ),
  cannotOpenTitle: phrase('Your data could not be opened', 'Verileriniz açılamadı'),
  cannotOpen: phrase('Nothing was changed or deleted.', 'Hiçbir şey değiştirilmedi ya da silinmedi.'),
  notFoundTitle: phrase('This page is not here', 'Bu sayfa bulunamadı'),
  notFound: phrase('It may have been deleted.', 'Silinmiş olabilir.'),
};
