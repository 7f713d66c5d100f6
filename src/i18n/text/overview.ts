import type { Insulation } from '@/core/project/basis';
import { phrase, type Phrase } from '@/i18n/phrase';

/** For where no label says that the level is one of insulation. */
export const insulatedText: Record<Insulation, Phrase> = {
  none: phrase('Uninsulated', 'Yalıtımsız'),
  old: phrase('Insulated to an old standard', 'Eski standartta yalıtımlı'),
  current: phrase('Insulated to the current standard', 'Güncel standartta yalıtımlı'),
};

export const stepText = {
  title: phrase('Steps of the job', 'İşin adımları'),
  next: phrase('Up next', 'Sıradaki'),
  chooseSystem: phrase('Underfloor, radiators, a tank?', 'Yerden ısıtma, radyatör, boyler?'),
  addRooms: phrase('Typical rooms, or your own', 'Hazır plan seçin ya da oda girin'),
  share: phrase('Report, fitter’s sheet, price request', 'Rapor, montaj föyü, fiyat talebi'),
  offers: phrase('Compare suppliers, price the job', 'Teklifleri karşılaştırın, işi fiyatlandırın'),
  more: phrase('More about this job', 'Projenin diğer bölümleri'),
};

export const attentionText = {
  moreWarnings: phrase('Show {count} more warnings', '{count} uyarıyı daha göster', 'Show 1 more warning'),
  allWell: phrase('No warnings, and nothing is missing.', 'Uyarı ya da eksik bilgi yok.'),
  showNotes: phrase('Show {count} notes', '{count} notu göster', 'Show 1 note'),
};
