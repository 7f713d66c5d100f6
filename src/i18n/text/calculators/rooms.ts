import type { fancoil } from '@/core/calculators/fancoil';
import type { floorOutput } from '@/core/calculators/floorOutput';
import type { radiator } from '@/core/calculators/radiator';
import type { ufh } from '@/core/calculators/ufh';
import { LAYERS, type Layer, type uValue } from '@/core/calculators/uValue';
import { phrase, type Phrase } from '@/i18n/phrase';
import { emitterNumberNames, emitterSettingsText } from '@/i18n/text/emitterSettings';
import { coveringNames } from '@/i18n/text/roomNames';

import { fluidLabels, label } from './commonLabels';
import type { TextOf } from './types';

const floorLabels = {
  areaM2: phrase('Heated floor area', 'Isıtılan zemin alanı'),
  spacingCm: phrase('Pipe spacing', 'Boru aralığı (modülasyon)'),
  supplyC: label.supplyC,
  roomC: label.roomC,
  covering: phrase('Floor covering', 'Zemin kaplaması'),
  ...coveringNames,
  coveringM2KW: phrase('Covering’s resistance', 'Kaplamanın ısıl direnci'),
  pipeOuterMm: phrase('Pipe’s outer diameter', 'Boru dış çapı'),
  pipeWallMm: phrase('Pipe wall', 'Boru et kalınlığı'),
  pipeWmK: phrase('Pipe’s conductivity', 'Borunun ısı iletkenliği'),
  screedMm: emitterNumberNames.screedMm,
  screedWmK: emitterNumberNames.screedWmK,
  maxSurfaceC: phrase('Highest surface temperature', 'En yüksek yüzey sıcaklığı'),
  outputWm2: phrase('Floor output', 'Zeminin ısıl gücü'),
  limitWm2: phrase('Output limit', 'Sınır güç'),
};

export const ufhText: TextOf<typeof ufh> = {
  title: phrase('Underfloor heating', 'Yerden ısıtma'),
  summary: phrase('Pipe, circuits, flow and manifolds', 'Boru metrajı, devre, debi ve kolektör'),
  keywords: 'döşemeden ısıtma loop hat kollektör modülasyon spacing ağız port',
  method: phrase(
    'Pipe in the floor is area over spacing. It is split into equal circuits, each with its own pipes to the manifold and back. The drop follows Darcy–Weisbach, and the floor’s output the method of EN 1264-2.',
    'Zemindeki boru, alanın boru aralığına bölümüdür. Her biri kendi kolektör bağlantısını taşıyan eşit devrelere ayrılır. Basınç kaybı Darcy–Weisbach, zeminin ısıl gücü EN 1264-2 yöntemiyle hesaplanır.',
  ),
  limits: phrase(
    'The flow carries the load that you enter: add any loss downwards to it. The drop leaves out the manifold’s valves.',
    'Debi, girilen yüke göredir; aşağı yönlü kaybı yüke siz ekleyin. Basınç kaybına kolektör vanaları dahil değildir.',
  ),
  note: phrase('Manifold ports: {ports}', 'Kolektör ağzı: {ports}'),
  labels: {
    ...fluidLabels,
    ...floorLabels,
    supplyLenM: phrase('To the manifold, one way', 'Kolektöre uzaklık (tek yön)'),
    loadW: label.loadKw,
    deltaTK: label.deltaTK,
    maxLoopM: phrase('Longest circuit', 'En uzun devre'),
    maxPorts: phrase('Most ports on a manifold', 'Kolektörde en çok ağız'),
    maxDropKpa: phrase('Highest circuit drop', 'En yüksek devre kaybı'),
    circuits: phrase('Circuits', 'Devre sayısı'),
    circuitLengthM: phrase('Each circuit', 'Devre boyu'),
    pipeM: phrase('Pipe in all', 'Toplam boru'),
    manifolds: phrase('Manifolds', 'Kolektör sayısı'),
    ports: phrase('Ports on each', 'Ağız sayıları'),
    flowLh: phrase('Total flow', 'Toplam debi'),
    circuitFlowLh: phrase('Circuit flow', 'Devre debisi'),
    contentL: label.contentL,
    velocityMs: label.velocityMs,
    dropKpa: phrase('Drop in each circuit', 'Devre basınç kaybı'),
    needWm2: phrase('Output needed', 'Gereken ısıl güç'),
  },
};

export const floorOutputText: TextOf<typeof floorOutput> = {
  title: phrase('Floor output', 'Zemin ısıl gücü'),
  summary: phrase('W/m² and surface temperature of a heated floor', 'Yerden ısıtmada W/m² ve yüzey sıcaklığı'),
  keywords: 'EN 1264 underfloor döşeme şap screed kaplama covering modülasyon',
  method: phrase(
    'Method of EN 1264-2 for pipes in screed (type A). The limit is the output at which the warmest spot, above a pipe, reaches the highest surface temperature.',
    'Şap içindeki borular için EN 1264-2 yöntemi (tip A). Sınır güç, boru üstündeki en sıcak noktanın en yüksek yüzey sıcaklığına ulaştığı güçtür.',
  ),
  limits: phrase(
    'Spacing 5–37.5 cm, pipes 8–30 mm, covering up to 0.15 m²K/W, at least 10 mm of screed. It gives the heat upwards only.',
    'Boru aralığı 5–37,5 cm, boru 8–30 mm, kaplama en çok 0,15 m²K/W, şap en az 10 mm. Yalnızca yukarı verilen ısıyı gösterir.',
  ),
  labels: {
    ...floorLabels,
    returnC: label.returnC,
    excessK: label.excessK,
    khWm2K: phrase('Floor coefficient (KH)', 'Zemin katsayısı (KH)'),
    surfaceC: phrase('Mean surface', 'Ortalama yüzey'),
    outputW: phrase('Output of the whole floor', 'Zeminin toplam gücü'),
  },
};

export const radiatorText: TextOf<typeof radiator> = {
  title: phrase('Panel radiator', 'Panel radyatör'),
  summary: phrase('The length for a room, at any water temperature', 'Her su sıcaklığı için gereken boy'),
  keywords: 'petek kalorifer EN 442 metretül rejim length',
  method: phrase(
    'Method of EN 442: output is the rating × (ΔT / 50)^n. ΔT is the mean water temperature less the room’s; the logarithmic mean is used where the water cools by more than 30 % of its lead.',
    'EN 442 yöntemi: ısıl güç, katalog değeri × (ΔT / 50)^n bağıntısıyla bulunur. ΔT, ortalama su sıcaklığı ile oda sıcaklığının farkıdır; su bu farkın %30’undan çok soğuyorsa logaritmik ortalama kullanılır.',
  ),
  limits: phrase(
    'The output per metre comes from your catalogue. Niches, covers and bottom connections lower it.',
    'Metre başına güç sizin kataloğunuzdan gelir. Niş, kaplama ve alttan bağlantı bu değeri düşürür.',
  ),
  note: phrase('Fit {radiators} × {eachMm}', 'Seçim: {radiators} × {eachMm}'),
  labels: {
    needW: phrase('Room’s heat loss', 'Odanın ısı kaybı'),
    ratedWm: phrase('Catalogue output per metre', 'Katalogdaki metre başına güç'),
    supplyC: label.supplyC,
    returnC: label.returnC,
    roomC: label.roomC,
    rating: emitterSettingsText.rating,
    '75/65': phrase('75/65/20 °C', '75/65/20 °C'),
    '90/70': phrase('90/70/20 °C', '90/70/20 °C'),
    exponent: phrase('Exponent (n)', 'Üs değeri (n)'),
    mean: phrase('Mean water temperature', 'Ortalama su sıcaklığı'),
    usualMean: phrase('Usual rule', 'Olağan kural'),
    logMean: phrase('Always logarithmic', 'Hep logaritmik'),
    maxLengthMm: emitterNumberNames.radiatorMaxLengthMm,
    ratedAt50Wm: phrase('Rating at 75/65/20 °C', '75/65/20 °C karşılığı'),
    excessK: label.excessK,
    outputWm: phrase('Real output', 'Gerçek güç'),
    lengthM: phrase('Length needed', 'Gereken boy'),
    radiators: phrase('Radiators', 'Radyatör adedi'),
    eachMm: phrase('Length of each', 'Her birinin boyu'),
    installedW: phrase('Installed output', 'Kurulu güç'),
    flowLh: label.flow,
    regime: phrase('Water', 'Rejim'),
  },
};

export const fancoilText: TextOf<typeof fancoil> = {
  title: phrase('Fan-coil', 'Fan-coil'),
  summary: phrase('Water flow, air flow and unit count', 'Su debisi, hava debisi ve cihaz adedi'),
  keywords: 'fancoil fankoil FCU heating cooling ısıtma soğutma',
  method: phrase(
    'A heat balance on each side: kW × 0.86 / ΔT for the water, and the sensible load over ρ × cp × ΔT for the air.',
    'İki tarafta ısı dengesi: su için kW × 0,86 / ΔT; hava için duyulur yük / (ρ × cp × ΔT).',
  ),
  limits: phrase(
    'A unit’s capacity must be the one at your water and air temperatures. Air is thinner at altitude: about 1.0 kg/m³ at 1,500 m.',
    'Cihaz kapasitesi, sizin su ve hava sıcaklıklarınızdaki değer olmalıdır. Rakım arttıkça hava seyrelir: 1.500 m’de yaklaşık 1,0 kg/m³.',
  ),
  labels: {
    ...fluidLabels,
    duty: phrase('Duty', 'Çalışma şekli'),
    heating: phrase('Heating', 'Isıtma'),
    cooling: phrase('Cooling', 'Soğutma'),
    loadKw: phrase('Load', 'Yük'),
    waterDeltaTK: phrase('ΔT of the water', 'Su tarafında ΔT'),
    airDeltaTK: phrase('ΔT of the air', 'Hava tarafında ΔT'),
    sensiblePct: phrase('Sensible share', 'Duyulur ısı oranı'),
    airKgM3: phrase('Air density', 'Hava yoğunluğu'),
    unitKw: phrase('Capacity of one unit', 'Bir cihazın kapasitesi'),
    tempC: label.tempC,
    waterFlowM3h: phrase('Water flow', 'Su debisi'),
    sensibleKw: phrase('Sensible load', 'Duyulur yük'),
    airFlowM3h: phrase('Air flow', 'Hava debisi'),
    units: phrase('Units', 'Cihaz adedi'),
    unitWaterLh: phrase('Water for each unit', 'Cihaz başına su debisi'),
    unitAirM3h: phrase('Air for each unit', 'Cihaz başına hava debisi'),
  },
};

const layerLabels = Object.fromEntries(
  LAYERS.flatMap((layer) => [
    [`layer${layer}Cm`, phrase(`Layer ${layer}: thickness`, `${layer}. katman: kalınlık`)],
    [`layer${layer}`, phrase(`Layer ${layer}: material`, `${layer}. katman: malzeme`)],
    [`layer${layer}WmK`, phrase(`Layer ${layer}: conductivity`, `${layer}. katman: ısı iletkenliği`)],
    [`layer${layer}M2KW`, phrase(`Layer ${layer}: resistance`, `${layer}. katman: ısıl direnç`)],
  ]),
) as Record<`layer${Layer}${'' | 'Cm' | 'WmK' | 'M2KW'}`, Phrase>;

export const uValueText: TextOf<typeof uValue> = {
  title: phrase('U-value', 'U değeri'),
  summary: phrase('A wall, roof or floor from its layers', 'Duvar, çatı veya döşeme için katman hesabı'),
  keywords: 'TS 825 ısıl geçirgenlik katsayısı insulation yalıtım mantolama transmittance lambda',
  method: phrase(
    'Resistances in series, by the method of TS 825: each layer’s thickness over its conductivity, plus the two surfaces.',
    'TS 825 yöntemiyle seri dirençler: her katmanın kalınlığı ısı iletkenliğine bölünür, iki yüzeyin direnci eklenir.',
  ),
  limits: phrase(
    'For even, solid layers, without thermal bridges or air gaps. The materials’ figures are typical ones; use the product’s own where you have it.',
    'Isı köprüsü ve hava boşluğu içermeyen, homojen katmanlar içindir. Malzeme değerleri tipiktir; varsa ürünün kendi değerini girin.',
  ),
  labels: {
    ...layerLabels,
    element: phrase('Element', 'Yapı elemanı'),
    outerWall: phrase('Outer wall', 'Dış duvar'),
    innerWall: phrase('Inner wall', 'İç duvar'),
    flatRoof: phrase('Flat roof', 'Teras çatı'),
    underAttic: phrase('Ceiling under an attic', 'Çatı arası tavanı'),
    overBasement: phrase('Floor over a basement', 'Bodrum üstü döşeme'),
    limePlaster: phrase('Inside plaster', 'İç sıva'),
    cementRender: phrase('Render or screed', 'Dış sıva veya şap'),
    hollowBrick: phrase('Hollow brick', 'Delikli tuğla'),
    insulatingBrick: phrase('Insulating brick', 'Yalıtım tuğlası'),
    concrete: phrase('Concrete', 'Beton'),
    insulation: phrase('EPS or mineral wool', 'EPS veya taş yünü'),
    timber: phrase('Timber', 'Ahşap'),
    insideM2KW: phrase('Inner surface resistance', 'İç yüzey direnci'),
    outsideM2KW: phrase('Outer surface resistance', 'Dış yüzey direnci'),
    targetWm2K: phrase('U-value to reach', 'Hedef U değeri'),
    insulationWmK: phrase('Added insulation’s conductivity', 'Eklenecek yalıtımın iletkenliği'),
    areaM2: phrase('Area', 'Alan'),
    deltaTK: label.deltaTK,
    totalM2KW: phrase('Total resistance', 'Toplam direnç'),
    uWm2K: phrase('U-value', 'Isıl geçirgenlik katsayısı (U)'),
    thicknessCm: phrase('Thickness', 'Kalınlık'),
    addedCm: phrase('Insulation to add', 'Ek yalıtım'),
    lossW: phrase('Heat loss', 'Isı kaybı'),
  },
};
