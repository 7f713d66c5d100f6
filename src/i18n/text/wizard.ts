import type { Insulation } from '@/core/project/basis';
import { phrase, type Phrase } from '@/i18n/phrase';

export const wizardStepText = [
  phrase('Place', 'Konum'),
  phrase('Floors', 'Katlar'),
  phrase('Area', 'Alan'),
  phrase('Insulation', 'Yalıtım'),
  phrase('Summary', 'Özet'),
];

export const insulationHints: Record<Insulation, Phrase> = {
  none: phrase('Bare walls; mostly built before 2000', 'Mantolama yok; çoğunlukla 2000 öncesi binalar'),
  old: phrase('To TS 825 of 1998 or 2008', 'TS 825:1998 ya da 2008’e göre yalıtımlı'),
  current: phrase('To TS 825:2024', 'TS 825:2024’e göre yalıtımlı'),
};

export const wizardText = {
  title: phrase('Building wizard', 'Bina sihirbazı'),
  stepOf: phrase('Step {step} of {steps}', 'Adım {step} / {steps}'),
  previous: phrase('Previous', 'Önceki'),
  startOver: phrase('Start over', 'Baştan başla'),
  resumed: phrase('Continuing where you left off.', 'Kaldığınız yerden devam ediyorsunuz.'),
  kind: phrase('Kind of building', 'Bina türü'),
  block: phrase('Block of flats', 'Apartman'),
  floors: phrase('Number of floors', 'Kat sayısı'),
  floorsHint: phrase('Heated, ground floor included', 'Zemin dahil, ısıtılan katlar'),
  flatsPerFloor: phrase('Flats per floor', 'Kattaki daire sayısı'),
  uneven: phrase('Shops or uneven floors', 'Dükkân var ya da katlar farklı'),
  unevenHint: phrase('Set each floor’s flats and shops', 'Her katın daire ve dükkân sayısını girin'),
  flatsOn: phrase('{floor}: flats', '{floor}: daire'),
  shopsOn: phrase('{floor}: shops', '{floor}: dükkân'),
  floorUnits: phrase('A floor holds 1 to {max} units in all.', 'Bir katta toplam 1 ile {max} arasında bölüm olabilir.'),
  areaMode: phrase('Net areas', 'Net alanlar'),
  sameForAll: phrase('Same for all', 'Tüm daireler aynı'),
  perFlat: phrase('Per flat', 'Daire bazında'),
  flatArea: phrase('Net area of a flat', 'Bir dairenin net alanı'),
  shopArea: phrase('Net area of a shop', 'Bir dükkânın net alanı'),
  houseArea: phrase('Net area of the house', 'Evin net alanı'),
  houseAreaHint: phrase('All floors together', 'Tüm katların toplamı'),
  usualArea: phrase('For those left empty below', 'Aşağıda boş bırakılanlar için'),
  loads: phrase('Load of each unit', 'Daire başına ısı yükü'),
  removeTitle: phrase('Remove units with their own data?', 'Kendi bilgileri olan bölümler silinsin mi?'),
  removeMessage: phrase(
    'The new floor plan has no place for: {names}. Their rooms, areas and occupants go with them.',
    'Yeni kat planında yeri olmayanlar: {names}. Odaları, alanları ve kişi sayıları da silinecek.',
  ),
  andMore: phrase('{names} and {count} more', '{names} ve {count} bölüm daha'),
  remove: phrase('Remove them', 'Sil ve bitir'),
};
