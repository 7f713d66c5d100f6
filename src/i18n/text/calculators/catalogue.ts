import type { InputGroup } from '@/core/calculators/declaration';
import type { CalculatorFamily } from '@/core/calculators/registry';
import type { CalcMode, CalculatorId } from '@/core/project/calculations';
import { phrase, type Phrase } from '@/i18n/phrase';

import { converterText } from './converter';
import { mixingText, pipeText, pumpText, valveText } from './hydraulics';
import { cascadeText, expansionText, gasText, plateHxText, separatorText } from './plantRoom';
import { fancoilText, floorOutputText, radiatorText, ufhText, uValueText } from './rooms';
import type { CalculatorText } from './types';
import { boosterText, coldWaterText, tankText } from './water';

export const CALCULATOR_TEXTS: Record<CalculatorId, CalculatorText> = {
  pump: pumpText,
  booster: boosterText,
  expansion: expansionText,
  ufh: ufhText,
  radiator: radiatorText,
  tank: tankText,
  fancoil: fancoilText,
  plateHx: plateHxText,
  cascade: cascadeText,
  pipe: pipeText,
  valve: valveText,
  floorOutput: floorOutputText,
  separator: separatorText,
  mixing: mixingText,
  uValue: uValueText,
  gas: gasText,
  coldWater: coldWaterText,
  converter: converterText,
};

export const familyNames: Record<CalculatorFamily, Phrase> = {
  hydraulics: phrase('Pumps, pipes and valves', 'Pompa, boru ve vana'),
  plantRoom: phrase('Boiler room', 'Kazan dairesi'),
  rooms: phrase('Rooms', 'Mahaller'),
  water: phrase('Hot and cold water', 'Sıcak ve soğuk su'),
  tools: phrase('Tools', 'Araçlar'),
};

export const modeNames: Record<CalcMode, Phrase> = {
  quick: phrase('Quick mode', 'Hızlı hesap'),
  pro: phrase('Pro mode', 'Detaylı hesap'),
};

export const groupNames: Record<InputGroup, Phrase> = {
  main: phrase('Inputs', 'Girdiler'),
  pipework: phrase('Pipework', 'Boru hattı'),
  components: phrase('Component losses', 'Ekipman kayıpları'),
  fluid: phrase('Water and glycol', 'Su ve glikol'),
  pumpCurve: phrase('Try your own pump', 'Kendi pompanızı deneyin'),
  fixtures: phrase('Fixtures in each flat', 'Bir dairedeki armatürler'),
  methods: phrase('Methods', 'Yöntemler'),
  pressures: phrase('Pressures', 'Basınçlar'),
  pumpSet: phrase('Pumps', 'Pompalar'),
  volume: phrase('If the volume is not known', 'Su hacmi bilinmiyorsa'),
  loops: phrase('Circuits', 'Devreler'),
  floor: phrase('Floor', 'Zemin'),
  rating: phrase('Catalogue', 'Katalog'),
  temperatures: phrase('Temperatures', 'Sıcaklıklar'),
  heating: phrase('Coil and recirculation', 'Serpantin ve resirkülasyon'),
  units: phrase('Selection', 'Cihaz seçimi'),
  surface: phrase('Surfaces', 'Yüzeyler'),
  limits: phrase('Limits and targets', 'Sınırlar ve hedefler'),
  layers: phrase('Layers', 'Katmanlar'),
  season: phrase('Over a season', 'Sezonluk tüketim'),
  valve: phrase('Valve', 'Vana'),
};

export const calculationText = {
  inputs: groupNames.main,
  noResult: phrase('No result.', 'Sonuç yok.'),
  change: phrase('{label}: was {from}, now {to}.', '{label}: {from} idi, şimdi {to}.'),
  ownValues: phrase(
    'The project has changed since this was saved with figures of your own. {changes}',
    'Bu hesap sizin değerlerinizle kaydedildikten sonra proje değişti. {changes}',
  ),
  results: phrase('Results', 'Sonuçlar'),
  method: phrase('Method', 'Yöntem'),
  limits: phrase('Limits', 'Geçerlilik sınırları'),
  perFlat: phrase('{label}, each flat', '{label} (daire başına)'),
  toEnter: phrase('Enter: {names}', 'Girilmesi gereken: {names}'),
  useValue: phrase('{label}: use {value}', '{label}: {value} yap'),
  useSuggested: phrase('Use the suggestion', 'Önerileni kullan'),
  projectChanged: phrase(
    'The project has changed since this was saved. {changes}',
    'Bu hesap kaydedildikten sonra proje değişti. {changes}',
  ),
  sourceGone: phrase(
    'The part of the project that this was made for is no longer there.',
    'Bu hesabın dayandığı bölüm artık projede yok.',
  ),
  resultsDiffer: phrase(
    'The results were saved with other figures. These are today’s.',
    'Hesap başka sonuçlarla kaydedilmişti. Burada güncel sonuçlar gösteriliyor.',
  ),
};
