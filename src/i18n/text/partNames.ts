import type { PartUnit } from '@/core/project/purchasing';
import type { PartKind, SpecLabel } from '@/core/purchasing/partLine';
import type { Category } from '@/core/purchasing/terms';
import { phrase, type Phrase, type PhraseTable } from '@/i18n/phrase';

import { equipmentNames } from './equipment';

export const categoryNames: Record<Category, Phrase> = {
  boiler: phrase('Boilers', 'Kazanlar'),
  tank: phrase('Hot-water tanks', 'Boylerler'),
  pump: phrase('Pumps', 'Pompalar'),
  vessel: phrase('Expansion vessels', 'Genleşme tankları'),
  separator: phrase('Separators', 'Denge kapları ve ayırıcılar'),
  exchanger: phrase('Heat exchangers', 'Eşanjörler'),
  valve: phrase('Valves and meters', 'Vanalar ve sayaçlar'),
  manifold: phrase('Manifolds', 'Kolektörler'),
  radiator: phrase('Radiators', 'Radyatörler'),
  pipe: phrase('Pipe', 'Borular'),
  booster: phrase('Booster sets', 'Hidroforlar'),
  fancoil: phrase('Fan-coils', 'Fan-coil üniteleri'),
  other: phrase('Other', 'Diğer'),
};

export const partUnitNames: Record<PartUnit, Phrase> = {
  piece: phrase('pcs', 'adet', 'pc'),
  m: phrase('m', 'm'),
  m2: phrase('m²', 'm²'),
  set: phrase('sets', 'takım', 'set'),
  kg: phrase('kg', 'kg'),
  L: phrase('L', 'L'),
};

export const partNames: PhraseTable<PartKind> = {
  own: phrase('{name}', '{name}'),
  ...equipmentNames,
  shutOff: phrase('Shut-off valve', 'Kesme vanası'),
  checkValve: phrase('Check valve', 'Çekvalf'),
  balancing: phrase('Balancing valve', 'Balans vanası'),
  strainer: phrase('Strainer', 'Pislik tutucu'),
  heatMeter: phrase('Heat meter', 'Kalorimetre'),
  radiatorValves: phrase('Thermostatic and return valve', 'Termostatik vana ve dönüş vanası'),
  floorManifold: phrase('Underfloor manifold, {ports} ports', 'Yerden ısıtma kolektörü, {ports} ağızlı'),
  radiatorManifold: phrase('Radiator manifold, {ports} ports', 'Radyatör kolektörü, {ports} ağızlı'),
  radiator: phrase('Panel radiator', 'Panel radyatör'),
  floorPipe: phrase('Underfloor pipe', 'Yerden ısıtma borusu'),
  pipe: phrase('{series} pipe', '{series} boru'),
};

export const specLabels: Record<SpecLabel, Phrase<'figure'>> = {
  kvs: phrase('Kvs {figure}', 'Kvs {figure}'),
  coil: phrase('coil {figure}', 'serpantin {figure}'),
  precharge: phrase('pre-charge {figure}', 'ön gaz {figure}'),
  relieves: phrase('relieves {figure}', 'tahliye {figure}'),
  standsAtLeast: phrase('rated {figure} or more', 'dayanım en az {figure}'),
  ratedOutput: phrase('{figure} at 75/65/20 °C', '75/65/20 °C’de {figure}'),
};
