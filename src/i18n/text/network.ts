import type { CircuitKey } from '@/core/design/network/types';
import type { NetworkAssumption, NetworkSettings } from '@/core/project/network';
import { phrase, type Phrase } from '@/i18n/phrase';

export const networkCircuitNames: Record<CircuitKey, Phrase> = {
  ufh: phrase('Underfloor', 'Yerden ısıtma'),
  radiators: phrase('Radiators', 'Radyatörler'),
};

/** The last two parts of a critical path, in each circuit's own words. */
export const pathEndTitles: Record<CircuitKey, Record<'terminal' | 'terminalValve', Phrase>> = {
  ufh: {
    terminal: phrase('Underfloor loop', 'Yerden ısıtma devresi'),
    terminalValve: phrase('Loop valve and flowmeter', 'Devre vanası ve debimetre'),
  },
  radiators: {
    terminal: phrase('Radiator and its pipes', 'Radyatör ve boruları'),
    terminalValve: phrase('Radiator valve', 'Radyatör vanası'),
  },
};

export const plantRoomNames: Record<NetworkSettings['plantRoom'], Phrase> = {
  basement: phrase('In the basement', 'Bodrumda'),
  roof: phrase('On the roof', 'Çatıda'),
};

export const networkAssumptionNames: Record<NetworkAssumption, Phrase> = {
  floorHeightM: phrase('Floor height', 'Kat yüksekliği'),
  mains: phrase('Number of mains', 'Ana hat sayısı'),
  mainLengthM: phrase('Main to the first riser', 'İlk kolona kadar ana hat'),
  riserSpacingM: phrase('Main between risers', 'Kolonlar arası ana hat'),
  branchLengthM: phrase('Branch into a flat', 'Daire branşmanı'),
  feedLengthM: phrase('To each of several manifolds', 'Birden çok kolektörde bağlantı hattı'),
  riserVelocityMs: phrase('Velocity in mains and risers', 'Ana hat ve kolonda su hızı'),
  riserGradientPaM: phrase('Friction in mains and risers', 'Ana hat ve kolonda birim kayıp'),
  flatVelocityMs: phrase('Velocity in flats', 'Daire içinde su hızı'),
  flatGradientPaM: phrase('Friction in flats', 'Daire içinde birim kayıp'),
  fittingsPct: phrase('Fitting losses', 'Özel dirençler'),
  heatMeterKpa: phrase('Heat meter', 'Kalorimetre kaybı'),
  flatValveKpa: phrase('Least drop at a flat’s valve', 'Daire balans vanasında en az kayıp'),
  loopValveKv: phrase('Kv of an open loop valve', 'Açık devre vanasının Kv değeri'),
  radiatorValveKpa: phrase('Least drop at a radiator valve', 'Radyatör vanasında en az kayıp'),
};

export const networkChoiceNames = {
  plantRoom: phrase('Plant room', 'Kazan dairesi'),
  risers: phrase('Number of risers', 'Kolon sayısı'),
  riserSeries: phrase('Mains and risers', 'Ana hat ve kolonlar'),
  branchSeries: phrase('Branches', 'Branşmanlar'),
  leadSeries: phrase('Radiator pipes', 'Radyatör boruları'),
};

export const networkHints: Partial<Record<NetworkAssumption, Phrase>> = {
  mains: phrase('They share the risers.', 'Kolonlar ana hatlara paylaştırılır.'),
  fittingsPct: phrase(
    'As a share of the usual elbows, tees and valves.',
    'Olağan dirsek, te ve vana kayıplarının yüzdesi olarak.',
  ),
  loopValveKv: phrase('Valve and flowmeter together.', 'Vana ve debimetre birlikte.'),
};

export const segmentText = {
  riser: phrase('Riser {number}', 'Kolon {number}'),
  main: phrase('Main to riser {number}', 'Ana hat, kolon {number}'),
  riserTo: phrase('Riser {number}, {floor}', 'Kolon {number}, {floor}'),
  branch: phrase('Branch', 'Branşman'),
  feed: phrase('Pipe to {manifold}', '{manifold} bağlantısı'),
  loop: phrase('{room}, loop {number}', '{room}, devre {number}'),
  radiator: phrase('{room}, radiator {number}', '{room}, radyatör {number}'),
};

export const networkText = {
  view: phrase('View', 'Görünüm'),
  circuit: phrase('Circuit', 'Devre'),
  risersTab: phrase('Risers', 'Kolonlar'),
  pathTab: phrase('Critical path', 'Kritik devre'),
  balancingTab: phrase('Balancing', 'Balans'),
  plate: phrase('Critical path · {circuit}', 'Kritik devre · {circuit}'),
  flow: phrase('Flow', 'Debi'),
  main: phrase('Main', 'Ana hat'),
  pipeWater: phrase('Water in pipes', 'Borulardaki su'),
  noTerminals: phrase('No pipes to size yet', 'Henüz çaplandırılacak boru yok'),
  noTerminalsHelp: phrase(
    'The network follows the loops and radiators, and this project has none.',
    'Boru şebekesi yerden ısıtma devrelerinden ve radyatörlerden türetilir; bu projede ikisi de yok.',
  ),

  riser: phrase('Riser', 'Kolon'),
  supply: phrase('Supply', 'Gidiş'),
  return: phrase('Return', 'Dönüş'),
  critical: phrase('Critical', 'Kritik'),
  overLimits: phrase('Over the limits', 'Sınır aşıldı'),
  tapHint: phrase(
    'Tap a pipe to change its size, or a flat for its settings.',
    'Çapını değiştirmek için boruya, ayarları için daireye dokunun.',
  ),
  kv: phrase('Kv {kv}', 'Kv {kv}'),

  whereLost: phrase('Where the pressure goes', 'Basınç kaybının dağılımı'),
  pathNote: phrase(
    'Supply and return together. The pump also has to overcome the plant room’s own parts: see the system draft.',
    'Gidiş ve dönüş birlikte. Pompa, kazan dairesindeki elemanların kaybını da karşılar; sistem taslağına bakın.',
  ),
  pathPipes: phrase('Pipes along it', 'Kritik devredeki borular'),

  flatValves: phrase('Flats’ balancing valves', 'Daire balans vanaları'),
  flatValvesNote: phrase(
    'Each valve takes what its flat does not need, so that every path loses the same. Read the turns for a Kv from the valve’s own table.',
    'Her vana, dairesinin kullanmadığı basıncı düşürür; böylece bütün devrelerin kaybı eşitlenir. Kv değerine karşılık gelen tur sayısını vananın kendi tablosundan okuyun.',
  ),
  findFlat: phrase('Find a flat', 'Daire ara'),
  flatValve: phrase('Balancing valve', 'Balans vanası'),
  loopSettings: phrase('Flowmeter settings', 'Debimetre ayarları'),
  radiatorSettings: phrase('Radiator valve presets', 'Radyatör vanası ön ayarları'),
  valveTakes: phrase('valve {drop}', 'vana {drop}'),

  size: phrase('Size', 'Çap'),
  series: phrase('Pipe series', 'Boru tipi'),
  length: phrase('One way', 'Tek yön'),
  drop: phrase('Pressure drop', 'Basınç kaybı'),
  limits: phrase('Limits: {velocity} and {gradient}.', 'Sınırlar: {velocity} ve {gradient}.'),
  allSizes: phrase('Show all sizes', 'Bütün çapları göster'),
  sameInAllFlats: phrase('Use {size} in every flat', 'Bütün dairelerde {size} kullan'),

  building: phrase('Building', 'Bina'),
  staticHeight: phrase('Static height', 'Statik yükseklik'),
  risersHint: phrase('One for every {count} flats on a floor.', 'Kattaki her {count} daire için bir kolon.'),
  tooManyRisers: phrase(
    'At most {count}: no floor has more flats.',
    'En çok {count}: hiçbir katta daha fazla daire yok.',
  ),
  tooManyMains: phrase('At most {count}, one for each riser.', 'En çok {count}: her kolona bir ana hat.'),
  lengths: phrase('Lengths', 'Uzunluklar'),
  lengthsNote: phrase(
    'One way. Each is laid twice, as supply and return.',
    'Tek yön. Her hat gidiş ve dönüş olarak iki kez döşenir.',
  ),
  sizingLimits: phrase('Upper limits for sizing', 'Çaplandırmada üst sınırlar'),
  valves: phrase('Valves and fittings', 'Vanalar ve özel dirençler'),
  heatingWater: phrase('Heating water', 'Tesisat suyu'),
  fluid: phrase('Fluid', 'Akışkan'),
  resetSizes: phrase(
    'Reset the {count} sizes that you chose',
    'Elle seçilen {count} çapı sıfırla',
    'Reset the size that you chose',
  ),
};
