import { phrase } from '@/i18n/phrase';

/** The diagram's screens. The drawing's own words are in `drawing.ts`. */
export const diagramText = {
  fullScreen: phrase('Full screen', 'Tam ekran'),
  leaveFullScreen: phrase('Leave full screen', 'Tam ekrandan çık'),
  zoom: phrase('Magnification', 'Büyütme oranı'),
  zoomIn: phrase('Zoom in', 'Yakınlaştır'),
  zoomOut: phrase('Zoom out', 'Uzaklaştır'),
  fit: phrase('Fit to screen', 'Ekrana sığdır'),
  editLayout: phrase('Edit layout', 'Yerleşimi düzenle'),
  resetLayout: phrase('Reset layout', 'Yerleşimi sıfırla'),
  editHint: phrase(
    'Drag equipment, or tap it and use the arrows. Its pipes follow.',
    'Ekipmanı sürükleyin veya dokunup okları kullanın. Borular da birlikte taşınır.',
  ),
  allInOrder: phrase('No warnings. Tap equipment for its details.', 'Uyarı yok. Ayrıntı için ekipmana dokunun.'),
  toCheck: phrase('Warnings and missing data', 'Uyarılar ve eksik bilgiler'),
  left: phrase('Move left', 'Sola taşı'),
  right: phrase('Move right', 'Sağa taşı'),
  up: phrase('Move up', 'Yukarı taşı'),
  down: phrase('Move down', 'Aşağı taşı'),
};
