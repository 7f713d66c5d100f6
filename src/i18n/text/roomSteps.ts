import type { RoomStepCode } from '@/core/design/emitters/working';
import { phrase, type Phrase } from '@/i18n/phrase';

import { floorStepTitles, loopStepTitles, radiatorStepTitles } from './emitterSteps';
import { pipeStepTitles } from './pipes';
import { lossPartNames } from './roomNames';

export const roomStepTitles: Record<RoomStepCode, Phrase> = {
  ...lossPartNames,
  ...floorStepTitles,
  ...loopStepTitles,
  ...radiatorStepTitles,
  ...pipeStepTitles,
  estimatedLoss: phrase('Heat loss, estimated from the area', 'Alana göre tahmini ısı kaybı'),
  typedLoss: phrase('Heat loss, as typed', 'Elle girilen ısı kaybı'),
  airFlow: phrase(
    'Air to warm: leakage or fresh air, whichever is more',
    'Isıtılacak hava: sızıntı ile taze havadan büyük olanı',
  ),
  roomLoss: phrase('Heat loss of the room (method of EN 12831)', 'Odanın ısı kaybı (EN 12831 yöntemi)'),
  scaledLoss: phrase('Scaled to the typed project load', 'Elle girilen proje yüküne oranlanmış kayıp'),
  neededOutput: phrase('Output needed from the floor', 'Zeminden istenen ısıl güç'),
  terminalFlow: phrase('Flow through each', 'Her birinin debisi'),
};
