import type { FloorStepCode } from '@/core/formulas/floorOutput';
import type { LoopStepCode } from '@/core/formulas/loops';
import type { RadiatorStepCode } from '@/core/formulas/radiator';
import { phrase, type Phrase } from '@/i18n/phrase';

const logExcess = phrase('Water above the room, logarithmic mean', 'Su ile oda arasındaki logaritmik sıcaklık farkı');

export const loopStepTitles: Record<LoopStepCode, Phrase> = {
  laidPipe: phrase('Pipe laid in the floor', 'Zemine döşenen boru'),
  loopCount: phrase('Circuits, each with its own supply pipes', 'Devre sayısı (her biri kendi bağlantı borusuyla)'),
  loopLength: phrase('Length of one circuit', 'Bir devrenin uzunluğu'),
  manifoldCount: phrase('Manifolds', 'Kolektör sayısı'),
};

export const floorStepTitles: Record<FloorStepCode, Phrase> = {
  floorCoefficient: phrase(
    'Floor coefficient from covering, spacing, screed and pipe (method of EN 1264-2)',
    'Kaplama, boru aralığı, şap ve boruya göre zemin katsayısı (EN 1264-2 yöntemi)',
  ),
  logExcess,
  floorOutput: phrase('Floor output at this water temperature', 'Bu su sıcaklığında zeminin ısıl gücü'),
  floorLimit: phrase('Most output within the surface limit', 'Yüzey sıcaklığı sınırında en yüksek ısıl güç'),
  floorSurface: phrase('Mean surface temperature', 'Ortalama yüzey sıcaklığı'),
};

export const radiatorStepTitles: Record<RadiatorStepCode, Phrase> = {
  ratedAt50K: phrase('Rating converted from 90/70/20 to 75/65/20', '90/70/20 değerinin 75/65/20 karşılığı'),
  logExcess,
  meanExcess: phrase('Water above the room, arithmetic mean', 'Su ile oda arasındaki ortalama sıcaklık farkı'),
  radiatorOutput: phrase('Output of one metre (method of EN 442)', 'Bir metrenin ısıl gücü (EN 442 yöntemi)'),
  radiatorLength: phrase('Radiator length needed', 'Gereken radyatör boyu'),
};
