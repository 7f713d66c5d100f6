import { phrase } from '@/i18n/phrase';
import { buildingText } from '@/i18n/text/building';
import { networkCircuitNames } from '@/i18n/text/network';
import { fluidNames, pipeStepTitles } from '@/i18n/text/pipes';

export const fluidLabels = {
  fluid: phrase('Fluid', 'Akışkan'),
  glycolPct: phrase('Glycol, by mass', 'Glikol oranı (kütlece)'),
  ...fluidNames,
};

export const label = {
  loadKw: buildingText.heatLoad,
  deltaTK: phrase('Temperature difference (ΔT)', 'Sıcaklık farkı (ΔT)'),
  flow: phrase('Flow', 'Debi'),
  tempC: phrase('Mean water temperature', 'Ortalama su sıcaklığı'),
  supplyC: phrase('Supply temperature', 'Gidiş sıcaklığı'),
  returnC: phrase('Return temperature', 'Dönüş sıcaklığı'),
  roomC: phrase('Room temperature', 'Oda sıcaklığı'),
  excessK: phrase('Water above the room', 'Su ile oda arası fark'),
  velocityMs: pipeStepTitles.pipeVelocity,
  contentL: phrase('Water content', 'Su hacmi'),
  staticHeightM: phrase('Static height', 'Statik yükseklik'),
  flats: phrase('Flats', 'Daire sayısı'),
  personsPerFlat: phrase('Persons in each flat', 'Daire başına kişi'),
  dailyUseL: phrase('Daily use per person', 'Kişi başı günlük tüketim'),
  underfloor: networkCircuitNames.ufh,
};

export const fixtureLabels = {
  basins: phrase('Basins', 'Lavabo'),
  showers: phrase('Showers', 'Duş'),
  baths: phrase('Baths', 'Küvet'),
  sinks: phrase('Kitchen sinks', 'Evye'),
  washers: phrase('Washing machines', 'Çamaşır makinesi'),
  dishwashers: phrase('Dishwashers', 'Bulaşık makinesi'),
};
