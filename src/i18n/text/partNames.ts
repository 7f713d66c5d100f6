import type { PartUnit } from '@/core/project/purchasing';
import type { PartKind } from '@/core/purchasing/partLine';
import type { Category } from '@/core/purchasing/terms';
import { phrase, type Phrase, type PhraseTable } from '@/i18n/phrase';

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
  piece: phrase('pcs', 'adet'),
  m: phrase('m', 'm'),
  m2: phrase('m²', 'm²'),
  set: phrase('set', 'takım'),
  kg: phrase('kg', 'kg'),
  L: phrase('L', 'L'),
};

export const partNames: PhraseTable<PartKind> = {
  own: phrase('{name}', '{name}'),
  boiler: phrase('Boiler', 'Kazan'),
  tank: phrase('Hot-water tank', 'Boyler'),
};
