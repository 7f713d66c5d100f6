import type { PlantFormulaStepCode } from '@/core/design/plant/codes';
import { phrase, type Phrase } from '@/i18n/phrase';

export const plantFormulaTitles: Record<PlantFormulaStepCode, Phrase> = {
  waterFlow: phrase('Water flow', 'Su debisi'),
  pipeHead: phrase('Head for the pipework', 'Boru hattının basınç kaybı'),
  pumpHead: phrase('Head with components', 'Ekipmanlar dahil basma yüksekliği'),
  recirculationLoss: phrase('Heat lost from the hot-water pipes', 'Sıcak su hattının ısı kaybı'),
  expansionRatio: phrase('Expansion of each litre', 'Genleşme katsayısı'),
  expansionVolume: phrase('Expansion volume', 'Genleşen su hacmi'),
  waterReserve: phrase('Water reserve', 'Ön su hacmi'),
  precharge: phrase('Pre-charge', 'Ön gaz basıncı'),
  endPressure: phrase('End pressure', 'Üst işletme basıncı'),
  vesselNeed: phrase('Least nominal volume', 'Gereken en küçük nominal hacim'),
  leastFill: phrase('Lowest cold fill pressure', 'En düşük soğuk dolum basıncı'),
  greatestFill: phrase('Highest cold fill pressure', 'En yüksek soğuk dolum basıncı'),
  leastSetting: phrase('Lowest valve setting', 'En düşük ventil açma basıncı'),
  hotEnd: phrase('Difference at the hot end', 'Sıcak uçtaki sıcaklık farkı'),
  coldEnd: phrase('Difference at the cold end', 'Soğuk uçtaki sıcaklık farkı'),
  lmtd: phrase('Logarithmic mean difference', 'Logaritmik sıcaklık farkı'),
  exchangerArea: phrase('Heat transfer area', 'Isı transfer alanı'),
  separatorBody: phrase('Least bore of the body', 'En küçük gövde iç çapı'),
  separatorNozzle: phrase('Least bore of the nozzles', 'En küçük bağlantı iç çapı'),
  mixerHotFlow: phrase('Flow from the header, port A', 'Kolektörden gelen debi, A ağzı'),
  mixerBypassFlow: phrase('Flow from the return, port B', 'Dönüşten karışan debi, B ağzı'),
  gasFlow: phrase('Gas flow at full output', 'Tam yükte gaz debisi'),
};
