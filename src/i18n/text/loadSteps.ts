import type { LoadStepCode } from '@/core/design/loads';
import { phrase, type Phrase } from '@/i18n/phrase';

export const loadStepTitles: Record<LoadStepCode, Phrase> = {
  effectiveLoad: phrase('Heat loss of one m² at these temperatures', 'Bu sıcaklıklarda birim ısı kaybı'),
  buildingLoad: phrase('Heat load of the building', 'Binanın ısı yükü'),
  buildingLoadWithRooms: phrase(
    'Typed and calculated rooms, plus the area that is estimated',
    'Girilen ve hesaplanan odalar ile tahmin edilen alanın toplamı',
  ),
};
