import type { mixing } from '@/core/calculators/mixing';
import type { pipe } from '@/core/calculators/pipe';
import type { pump } from '@/core/calculators/pump';
import type { valve } from '@/core/calculators/valve';
import { phrase } from '@/i18n/phrase';
import { pipeSeriesNames, pipeStepTitles } from '@/i18n/text/pipes';

import { fluidLabels, label } from './commonLabels';
import type { TextOf } from './types';

const pipeLabels = {
  ...fluidLabels,
  ...pipeSeriesNames,
  loadKw: label.loadKw,
  deltaTK: label.deltaTK,
  flowM3h: label.flow,
  tempC: label.tempC,
  velocityMs: label.velocityMs,
  series: phrase('Pipe', 'Boru cinsi'),
  size: phrase('Pipe size', 'Boru çapı'),
  innerDiameterMm: phrase('Bore', 'İç çap'),
  roughnessMm: phrase('Roughness', 'Pürüzlülük'),
  maxVelocityMs: phrase('Highest velocity', 'En yüksek su hızı'),
  reynolds: pipeStepTitles.reynolds,
  frictionFactor: phrase('Friction factor', 'Sürtünme katsayısı'),
  gradientPaM: phrase('Friction rate', 'Birim kayıp'),
};

export const pumpText: TextOf<typeof pump> = {
  title: phrase('Circulation pump', 'Sirkülasyon pompası'),
  summary: phrase('Flow, head and the system curve', 'Debi, basma yüksekliği ve sistem eğrisi'),
  keywords: 'devirdaim şönt shunt circulator duty point çalışma noktası mSS glikol glycol',
  method: phrase(
    'The trade’s flow rule, kW × 0.86 / ΔT, scaled for glycol by the ratio of ρ·cp. Head is the longest run out and back at a friction rate, plus fittings and components. With a real pipe the rate follows Darcy–Weisbach and Colebrook.',
    'Debi, sektörde kullanılan kW × 0,86 / ΔT bağıntısıyla bulunur; glikolde ρ·cp oranıyla düzeltilir. Basma yüksekliği, kritik devrenin gidiş ve dönüş boyundaki sürtünme ile özel dirençlerin ve ekipman kayıplarının toplamıdır. Boru cinsi seçilirse sürtünme Darcy–Weisbach ve Colebrook ile hesaplanır.',
  ),
  limits: phrase(
    'For closed circuits, so the building’s height is never added. One pipe size stands for the whole run, and both curves are drawn as parabolas.',
    'Kapalı devreler içindir; bina yüksekliği eklenmez. Tüm hat tek çapla temsil edilir ve iki eğri de parabol kabul edilir.',
  ),
  note: phrase('at ΔT {deltaTK}', 'ΔT {deltaTK} için'),
  labels: {
    ...pipeLabels,
    circuit: phrase('Circuit', 'Devre'),
    radiators: phrase('Radiators', 'Radyatör'),
    underfloor: label.underfloor,
    lengthM: phrase('Longest run, one way', 'Kritik devre boyu (tek yön)'),
    flatRate: phrase('Any, at rate R', 'Sabit R kabulü'),
    frictionRatePaM: phrase('Design friction rate (R)', 'Tasarım birim kaybı (R)'),
    fittingsFactor: phrase('Factor for fittings', 'Özel direnç çarpanı'),
    componentsKpa: phrase('Boiler, valves and emitters', 'Kazan, vanalar ve ısıtıcılar'),
    mixerKpa: phrase('Mixing valve', 'Üç yollu vana'),
    exchangerKpa: phrase('Exchanger or coil', 'Eşanjör veya serpantin'),
    meterKpa: phrase('Heat meter and others', 'Kalorimetre ve diğerleri'),
    allComponentsKpa: phrase('All components', 'Ekipman kayıpları toplamı'),
    shutoffHeadM: phrase('Head at zero flow', 'Sıfır debide basma yüksekliği'),
    maxFlowM3h: phrase('Flow at zero head', 'En büyük debi'),
    pipeHeadM: phrase('Pipework alone', 'Yalnız boru hattı'),
    headM: phrase('Head to select for', 'Basma yüksekliği'),
    operatingFlowM3h: phrase('Flow with this pump', 'Bu pompayla debi'),
    operatingHeadM: phrase('Head with this pump', 'Bu pompayla basma yüksekliği'),
  },
  hints: {
    frictionRatePaM: phrase('With a pipe chosen, it picks the size', 'Boru cinsi seçiliyse çapı belirler'),
    shutoffHeadM: phrase('From the pump’s own curve', 'Pompanın kendi eğrisinden'),
  },
};

export const pipeText: TextOf<typeof pipe> = {
  title: phrase('Pipe sizing', 'Boru çapı'),
  summary: phrase('Velocity and friction for each size', 'Her çap için su hızı ve basınç kaybı'),
  keywords: 'steel çelik PPR PE-X pex copper bakır diameter DN parmak sürtünme pressure drop Darcy Colebrook',
  method: phrase(
    'Darcy–Weisbach, with 64/Re in laminar flow and Colebrook’s equation from Re 4,000. Density and viscosity are interpolated in tables from CoolProp. The marked size is the smallest that keeps both limits.',
    'Darcy–Weisbach bağıntısı; laminer akışta 64/Re, Re 4.000’den itibaren Colebrook denklemi. Yoğunluk ve viskozite CoolProp tablolarından alınır. İşaretli çap, iki sınırı da sağlayan en küçük çaptır.',
  ),
  limits: phrase(
    'For full, straight, new pipes. Water from 1 to 110 °C; glycol from 10 to 50 % and from −10 to 100 °C.',
    'Tam dolu, düz ve yeni borular içindir. Su 1–110 °C; glikol %10–50 ve −10 ile 100 °C arası.',
  ),
  note: phrase('Bore {innerDiameterMm}', 'İç çap {innerDiameterMm}'),
  labels: {
    ...pipeLabels,
    maxGradientPaM: phrase('Highest friction rate', 'En yüksek birim kayıp'),
    lengthM: phrase('Pipe length', 'Boru uzunluğu'),
    zeta: phrase('Fittings (Σζ)', 'Özel dirençler (Σζ)'),
    dropKpa: phrase('Pressure drop', 'Basınç kaybı'),
    contentL: label.contentL,
  },
  hints: { loadKw: phrase('Gives the flow', 'Debi bundan hesaplanır') },
};

const valveLabels = {
  ...fluidLabels,
  pressureDropKpa: phrase('Drop allowed for the valve', 'Vanaya ayrılan basınç kaybı'),
  circuitKpa: phrase('Drop in the rest of the circuit', 'Devrenin geri kalanındaki kayıp'),
  kv: phrase('Kv needed', 'Gereken Kv'),
  kvs: phrase('Valve’s Kvs', 'Vana Kvs değeri'),
  valveKpa: phrase('Real drop', 'Gerçek kayıp'),
  authority: phrase('Authority', 'Otorite'),
};

const valveHints = { circuitKpa: phrase('Gives the authority', 'Otorite için gerekir') };

export const valveText: TextOf<typeof valve> = {
  title: phrase('Valve Kv and authority', 'Vana Kv ve otoritesi'),
  summary: phrase('The Kv needed and the valve that gives it', 'Gereken Kv ve uygun vana'),
  keywords: 'Kvs Cv control kontrol balans balancing motorlu',
  method: phrase(
    'Kv is the flow in m³/h at a drop of 1 bar, corrected for density. The valve is the next size of the usual Kvs series. Authority is its share of the drop in the circuit that it controls.',
    'Kv, 1 bar basınç kaybında geçen m³/h debidir; yoğunluğa göre düzeltilir. Vana, yaygın Kvs serisindeki bir üst değerdir. Otorite, vananın kontrol ettiği devredeki toplam kayıp içindeki payıdır.',
  ),
  limits: phrase(
    'For liquids in turbulent flow, without cavitation.',
    'Kavitasyon olmayan, türbülanslı sıvı akışı içindir.',
  ),
  labels: { ...valveLabels, flowM3h: label.flow, tempC: label.tempC, cv: phrase('Cv (US gpm)', 'Cv (ABD gpm)') },
  hints: valveHints,
};

export const mixingText: TextOf<typeof mixing> = {
  title: phrase('Mixing valve', 'Üç yollu karışım vanası'),
  summary: phrase('The flow at each port, and the Kvs', 'Her ağızdaki debi ve Kvs değeri'),
  keywords: 'three-way 3 yollu karışım grubu bypass mixer',
  method: phrase(
    'A heat balance: the water from the header, cooling to the return temperature, carries the whole load. The valve is sized for the circuit’s full flow.',
    'Isı dengesi: kolektörden gelen su, dönüş sıcaklığına soğuyarak yükün tamamını taşır. Vana, devrenin toplam debisine göre seçilir.',
  ),
  limits: phrase(
    'For full load, with the pump on the circuit’s side of the valve.',
    'Tam yük içindir; pompa, vananın devre tarafındadır.',
  ),
  note: phrase('{hotSharePct} of the circuit’s flow', 'Devre debisindeki payı: {hotSharePct}'),
  labels: {
    ...valveLabels,
    loadKw: label.loadKw,
    supplyC: phrase('Circuit supply', 'Devre gidiş sıcaklığı'),
    returnC: phrase('Circuit return', 'Devre dönüş sıcaklığı'),
    headerC: phrase('Header temperature', 'Kolektör sıcaklığı'),
    flowM3h: phrase('Circuit (AB)', 'Devre (AB)'),
    hotFlowM3h: phrase('From the header (A)', 'Kolektörden gelen (A)'),
    bypassFlowM3h: phrase('Bypass (B)', 'Baypas (B)'),
    hotSharePct: phrase('Share from the header', 'Kolektör suyunun payı'),
  },
  hints: valveHints,
};
