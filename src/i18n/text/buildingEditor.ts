import { phrase } from '@/i18n/phrase';

export const editorText = {
  noLoadYet: phrase('Complete the marked fields', 'İşaretli alanları tamamlayın'),
  choosePlace: phrase('Choose…', 'Seçin…'),
  searchPlace: phrase('Name or plate code', 'Ad ya da plaka kodu'),
  placeRequired: phrase('Choose a province.', 'Bir il seçin.'),
  noTemperature: phrase('No listed temperature', 'Sıcaklık verisi yok'),
  colderDistrict: phrase(
    'This district lies in a colder zone than its province’s centre ({centre}) and has no listed temperature. Enter the one that you design for.',
    'Bu ilçe, il merkezinden ({centre}) daha soğuk bir bölgede ve listede sıcaklığı yok. Hesapta kullanacağınız sıcaklığı girin.',
  ),
  climate: phrase('Climate and insulation', 'İklim ve yalıtım'),
  belowIndoor: phrase(
    'Must be below the indoor temperature, {indoor}.',
    'İç ortam sıcaklığından ({indoor}) düşük olmalıdır.',
  ),
  aboveOutdoor: phrase(
    'Must be above the outdoor temperature, {outdoor}.',
    'Dış hesap sıcaklığından ({outdoor}) yüksek olmalıdır.',
  ),
  units: phrase('Flats and shops', 'Daireler ve dükkânlar'),
  unscaled: phrase(
    'Flats show their calculated loads. Rooms and pipes scale these to the typed project load.',
    'Dairelerde hesaplanan yük gösterilir. Oda ve boru hesapları bunu elle girilen proje yüküne oranlar.',
  ),
  reshape: phrase('Change floors and flats', 'Katları ve daireleri değiştir'),
  occupantsOfAll: phrase('Occupants of every flat', 'Her dairedeki kişi sayısı'),
  occupantsDiffer: phrase('They differ now', 'Şu an daireler farklı'),
  occupantsMissing: phrase('Occupants missing', 'Kişi sayısı eksik'),
  occupantsHint: phrase('Sizes the hot-water tank', 'Boyler hacmini belirler'),
  applyToAll: phrase('Use {count} for every flat', 'Tüm dairelerde {count} kişi kullan'),
  factorTable: phrase('Heat-loss factors at 30 K, {unit}', '30 K için birim ısı kayıpları, {unit}'),
  factorsAndRule: phrase('Factor table and the rule of thumb', 'Katsayı tablosu ve pratik hesap'),
  factorNote: phrase(
    'The factors are assumptions. They do not rise with the zone, because the temperature difference is counted separately and colder zones insulate better.',
    'Katsayılar kabuldür. Sıcaklık farkı ayrıca hesaba katıldığı ve soğuk bölgelerde yalıtım daha iyi olduğu için bölgeyle birlikte artmaz.',
  ),
};
