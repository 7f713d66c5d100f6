import { phrase } from '@/i18n/phrase';

/** Words on the principle diagram itself. */
export const drawingText = {
  flue: phrase('Flue', 'Baca'),
  condensate: phrase('To drain', 'Gidere'),
  controller: phrase('Controller', 'Kontrol paneli'),
  mains: phrase('Mains water', 'Şebeke suyu'),
  fill: phrase('Fill and top-up', 'Doldurma ve takviye hattı'),
  taps: phrase('To the taps', 'Musluklara'),
  spare: phrase('No circuit', 'Devre yok'),
  typical: phrase('Typical × {count}', 'Tipik × {count}'),
  typicalFlat: phrase('Typical flat × {count}', 'Tipik daire × {count}'),
  typicalUnit: phrase('Typical unit × {count}', 'Tipik bölüm × {count}'),
  legend: phrase('Legend', 'Lejant'),
  withSeparator: phrase('Heating plant with hydraulic separator', 'Denge kaplı ısıtma merkezi'),
  withExchanger: phrase('Heating plant with plate heat exchanger', 'Plakalı eşanjörlü ısıtma merkezi'),
  date: phrase('Date', 'Tarih'),
  scale: phrase('Scale', 'Ölçek'),
  notToScale: phrase('Not to scale', 'Ölçeksiz'),
  revision: phrase('Revision', 'Revizyon'),
  checkedBy: phrase('Checked by, signature', 'Kontrol eden, imza'),
  sample: phrase(
    'Sample principle diagram, not to scale. Pre-design.',
    'Örnek prensip şemasıdır; ölçekli uygulama projesi değildir.',
  ),
  makerFirst: phrase(
    'The boiler maker’s scheme takes precedence.',
    'Ön tasarımdır; kazan üreticisinin şeması esas alınır.',
  ),
};

export const mediumText = {
  flow: phrase('Heating flow', 'Isıtma gidiş'),
  return: phrase('Heating return', 'Isıtma dönüş'),
  cold: phrase('Cold water', 'Soğuk su'),
  hot: phrase('Hot tap water', 'Kullanım sıcak suyu'),
  recirculation: phrase('Recirculation', 'Resirkülasyon'),
  gas: phrase('Natural gas', 'Doğal gaz'),
  flue: phrase('Flue gas', 'Atık gaz'),
  drain: phrase('Condensate, drain', 'Yoğuşma suyu, gider'),
  control: phrase('Control wire', 'Kumanda hattı'),
};

/** In the legend's order. */
export const symbolText = {
  pump: phrase('Pump', 'Pompa'),
  smallVessel: phrase('Expansion vessel', 'Genleşme tankı'),
  safetyValve: phrase('Safety valve', 'Emniyet ventili'),
  mixer: phrase('Three-way valve', 'Üç yollu vana'),
  valve: phrase('Shut-off valve', 'Kesme vanası'),
  shutValve: phrase('Normally shut valve', 'Normalde kapalı vana'),
  lockedValve: phrase('Lockable valve', 'Kilitli vana'),
  balancingValve: phrase('Balancing valve', 'Balans vanası'),
  checkValve: phrase('Check valve', 'Çekvalf'),
  solenoidValve: phrase('Gas solenoid valve', 'Gaz solenoid vanası'),
  reducer: phrase('Pressure reducer', 'Basınç düşürücü'),
  backflowPreventer: phrase('Backflow preventer', 'Geri akış önleyici'),
  strainer: phrase('Strainer', 'Pislik tutucu'),
  dirtSeparator: phrase('Dirt separator', 'Tortu tutucu'),
  airVent: phrase('Automatic air vent', 'Otomatik pürjör'),
  softener: phrase('Water softener', 'Su yumuşatma'),
  neutraliser: phrase('Neutraliser', 'Nötralizasyon kabı'),
  waterMeter: phrase('Water meter', 'Su sayacı'),
  heatMeter: phrase('Heat meter', 'Kalorimetre'),
  thermometer: phrase('Thermometer', 'Termometre'),
  gauge: phrase('Pressure gauge', 'Manometre'),
  sensor: phrase('Flow sensor', 'Gidiş suyu sensörü'),
  outdoorSensor: phrase('Outdoor sensor', 'Dış hava sensörü'),
  limitThermostat: phrase('Limit thermostat', 'Limit termostat'),
};
