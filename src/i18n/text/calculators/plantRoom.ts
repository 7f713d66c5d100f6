import type { cascade } from '@/core/calculators/cascade';
import type { expansion } from '@/core/calculators/expansion';
import type { gas } from '@/core/calculators/gas';
import type { plateHx } from '@/core/calculators/plateHx';
import type { separator } from '@/core/calculators/separator';
import { phrase } from '@/i18n/phrase';
import { draftText } from '@/i18n/text/draft';
import { draftStepTitles } from '@/i18n/text/draftDesign';
import { equipmentNames } from '@/i18n/text/equipment';
import { plantFormulaTitles } from '@/i18n/text/plantFormulas';

import { fluidLabels, label } from './commonLabels';
import type { TextOf } from './types';

export const cascadeText: TextOf<typeof cascade> = {
  title: phrase('Boiler cascade', 'Kaskad kazan'),
  summary: phrase('Count, size and real reserve', 'Kazan adedi, kapasitesi ve emniyet payı'),
  keywords: 'wall-hung condensing duvar tipi yoğuşmalı kaskat kombi',
  method: phrase(
    'The fewest equal boilers that cover the need and its margin, then the smallest listed size that does at that count.',
    'İhtiyacı emniyet payıyla karşılayan en az sayıda eşit kazan, ardından bu adette yeten en küçük liste kapasitesi seçilir.',
  ),
  limits: phrase(
    'Sizes come from your capacity list and confirm no real product. No standby boiler is added.',
    'Kapasiteler sizin listenizden gelir; gerçek bir ürünün uygunluğunu göstermez. Yedek kazan eklenmez.',
  ),
  labels: {
    loadKw: label.loadKw,
    marginPct: phrase('Safety margin', 'Emniyet payı'),
    reheatKw: phrase('Hot-water tank’s power', 'Boyler gücü'),
    hotWater: phrase('Hot water', 'Kullanım sıcak suyu'),
    priority: phrase('Has priority', 'Öncelikli'),
    parallel: phrase('In parallel', 'Paralel'),
    count: draftText.boilerCount,
    unitKw: phrase('Boiler size', 'Kazan kapasitesi'),
    sizesKw: phrase('Sizes to choose from', 'Kapasite listesi'),
    needKw: phrase('Need with hot water', 'Boyler dahil ihtiyaç'),
    withMarginKw: phrase('Need with its margin', 'Emniyet paylı ihtiyaç'),
    totalKw: draftText.installed,
    reservePct: draftStepTitles.boilerReserve,
  },
};

export const expansionText: TextOf<typeof expansion> = {
  title: phrase('Expansion tank', 'Genleşme tankı'),
  summary: phrase('Volume, pre-charge and fill pressure', 'Hacim, ön gaz ve dolum basıncı'),
  keywords: 'vessel kapalı genleşme deposu imbisat membran safety valve emniyet ventili EN 12828',
  method: phrase(
    'Method of EN 12828 for diaphragm vessels. Expansion comes from the fluid’s real densities at filling and at its hottest. The end pressure lies 0.5 bar under the valve’s setting, or 10 % under it above 5 bar.',
    'Membranlı tanklar için EN 12828 yöntemi. Genleşme, akışkanın dolumdaki ve en yüksek sıcaklıktaki gerçek yoğunluklarından bulunur. Üst işletme basıncı, ventil ayarının 0,5 bar, 5 bar üzerinde ise %10 altındadır.',
  ),
  limits: phrase(
    'Gauge pressures, with the tank and the valve at one level on the pump’s suction side. Up to 110 °C. The valve size is a guide: the maker’s certified capacity decides.',
    'Basınçlar gösterge basıncıdır; tank ile ventil aynı kotta ve pompanın emiş tarafındadır. En çok 110 °C. Ventil çapı yol göstericidir; üreticinin belgeli kapasitesi esastır.',
  ),
  labels: {
    ...fluidLabels,
    systemVolumeL: phrase('System water volume', 'Sistem su hacmi'),
    maxTempC: phrase('Highest temperature', 'En yüksek su sıcaklığı'),
    staticHeightM: label.staticHeightM,
    safetyValveBar: phrase('Safety valve setting', 'Ventil açma basıncı'),
    loadKw: phrase('Boiler output', 'Kazan gücü'),
    emitter: phrase('Emitters', 'Isıtıcı tipi'),
    panelRadiators: phrase('Panel radiators', 'Panel radyatör'),
    columnRadiators: phrase('Column radiators', 'Dilimli radyatör'),
    convectors: phrase('Convectors', 'Konvektör'),
    underfloor: label.underfloor,
    waterLkW: phrase('Water for each kW', 'kW başına su hacmi'),
    bufferL: phrase('Buffer tanks', 'Akümülasyon tankı'),
    fillTempC: phrase('Filling temperature', 'Dolum sıcaklığı'),
    expansionRatio: phrase('Expansion ratio', 'Genleşme katsayısı'),
    marginBar: phrase('Pre-charge margin', 'Ön gaz basıncı payı'),
    vesselL: phrase('Chosen size', 'Seçilen hacim'),
    nextSizeL: phrase('Next standard size', 'Bir üst standart hacim'),
    vessels: phrase('Tanks that make it up', 'Tank adedi'),
    expansionL: phrase('Expansion', 'Genleşen su'),
    reserveL: plantFormulaTitles.waterReserve,
    prechargeBar: phrase('Pre-charge by the formula', 'Formüle göre ön gaz basıncı'),
    setPrechargeBar: plantFormulaTitles.precharge,
    endBar: plantFormulaTitles.endPressure,
    nominalL: phrase('Least nominal volume', 'Gereken nominal hacim'),
    nominalAt1BarL: phrase('Least volume at a 1 bar pre-charge', '1 bar ön gaz basıncıyla gereken hacim'),
    fillMinBar: phrase('Lowest cold fill', 'En düşük soğuk dolum'),
    fillMaxBar: phrase('Highest cold fill', 'En yüksek soğuk dolum'),
    fillBar: phrase('Fill it cold to', 'Önerilen dolum basıncı'),
    valveSize: phrase('Safety valve size', 'Emniyet ventili çapı'),
  },
  hints: {
    staticHeightM: phrase('From the tank to the highest water', 'Tanktan en üst noktaya'),
    loadKw: phrase('Estimates the volume and sizes the valve', 'Su hacmini ve ventil çapını verir'),
  },
};

export const plateHxText: TextOf<typeof plateHx> = {
  title: equipmentNames.heatExchanger,
  summary: phrase('Both flows, LMTD and area', 'İki tarafın debisi, LMTD ve yüzey'),
  keywords: 'ısı değiştirici primer sekonder primary secondary counterflow ters akış logaritmik',
  method: phrase(
    'Counterflow, by the logarithmic mean temperature difference. Flows follow the trade’s kW × 0.86 / ΔT. Fouling adds its resistance to the clean plate’s.',
    'Ters akış için logaritmik sıcaklık farkı yöntemi. Debiler kW × 0,86 / ΔT ile bulunur. Kirlenme direnci, temiz plakanın direncine eklenir.',
  ),
  limits: phrase(
    'The area is an estimate, since U depends on the plates and the pressure drop allowed. The hot side is water; glycol applies to the cold side.',
    'U değeri plakaya ve izin verilen basınç kaybına bağlı olduğundan yüzey tahminidir. Primer taraf sudur; glikol sekonder tarafa uygulanır.',
  ),
  note: phrase('Counterflow', 'Ters akış'),
  labels: {
    ...fluidLabels,
    fluid: phrase('Fluid on the cold side', 'Sekonder akışkan'),
    loadKw: label.loadKw,
    hotInC: phrase('Hot side in', 'Primer giriş'),
    hotOutC: phrase('Hot side out', 'Primer çıkış'),
    coldInC: phrase('Cold side in', 'Sekonder giriş'),
    coldOutC: phrase('Cold side out', 'Sekonder çıkış'),
    uWm2K: phrase('U of the clean plate', 'Temiz plakanın U değeri'),
    foulingM2KW: phrase('Fouling resistance', 'Kirlenme direnci'),
    lmtdK: phrase('Log mean difference (LMTD)', 'Logaritmik sıcaklık farkı (LMTD)'),
    hotFlowM3h: phrase('Hot flow', 'Primer debi'),
    coldFlowM3h: phrase('Cold flow', 'Sekonder debi'),
    effectivenessPct: phrase('Effectiveness', 'Etkinlik'),
    fouledWm2K: phrase('U with fouling', 'Kirlenmiş U değeri'),
    areaM2: phrase('Area', 'Yüzey'),
  },
};

export const separatorText: TextOf<typeof separator> = {
  title: equipmentNames.separator,
  summary: phrase('Body and nozzle sizes', 'Gövde ve bağlantı çapları'),
  keywords: 'low loss header denge tankı hidrolik ayırıcı',
  method: phrase(
    'The larger of the two flows passes the body slowly enough that the pumps on either side do not feel each other. Sizes are the next steel pipes.',
    'İki debiden büyük olanı, pompaların birbirini etkilemeyeceği kadar düşük hızla gövdeden geçirilir. Çaplar bir üst çelik boru ölçüsüdür.',
  ),
  limits: phrase(
    'For plain water at full load. It sizes bores only, not the height or the pressure rating.',
    'Tam yükte, katkısız su içindir. Yalnızca çapları verir; boyu ve basınç sınıfını vermez.',
  ),
  labels: {
    loadKw: label.loadKw,
    primaryDeltaTK: phrase('ΔT on the boiler side', 'Kazan tarafında ΔT'),
    secondaryDeltaTK: phrase('ΔT on the system side', 'Tesisat tarafında ΔT'),
    primaryFlowM3h: phrase('Flow on the boiler side', 'Primer debi'),
    secondaryFlowM3h: phrase('Flow on the system side', 'Sekonder debi'),
    bodyMs: phrase('Velocity in the body', 'Gövdedeki su hızı'),
    nozzleMs: phrase('Velocity in the nozzles', 'Bağlantılardaki su hızı'),
    flowM3h: phrase('Design flow', 'Hesap debisi'),
    bodyMm: plantFormulaTitles.separatorBody,
    nozzleMm: plantFormulaTitles.separatorNozzle,
    bodySize: phrase('Body', 'Gövde'),
    nozzleSize: phrase('Nozzles', 'Bağlantılar'),
    bodyVelocityMs: phrase('Velocity in the chosen body', 'Seçilen gövdedeki su hızı'),
    supplyDropK: phrase('Supply cooled by mixing', 'Karışımla gidişteki düşüş'),
    returnRiseK: phrase('Return warmed by mixing', 'Karışımla dönüşteki artış'),
  },
};

export const gasText: TextOf<typeof gas> = {
  title: phrase('Gas flow', 'Doğal gaz debisi'),
  summary: phrase('At full output, and over a season', 'Tam yükte ve sezon boyunca tüketim'),
  keywords: 'natural doğalgaz consumption sayaç meter yakıt fuel ısıl değer',
  method: phrase(
    'Output over net heating value and efficiency, as Turkish gas projects take them: 8,250 kcal/m³ and 90 %. Bills count kWh by the gross value, 9,155 kcal/m³.',
    'Kazan gücü, alt ısıl değere ve verime bölünür; doğal gaz projelerindeki kabuller 8.250 kcal/m³ ve %90’dır. Faturadaki kWh, üst ısıl değer olan 9.155 kcal/m³ ile hesaplanır.',
  ),
  limits: phrase(
    'In standard m³, with every boiler at full output. The gas distributor sizes the meter and the line.',
    'Standart m³ cinsindendir; tüm kazanlar tam yükte kabul edilir. Sayaç ve hat çapında gaz dağıtım şirketi yetkilidir.',
  ),
  labels: {
    outputKw: phrase('Output of each boiler', 'Bir kazanın gücü'),
    count: draftText.boilerCount,
    efficiencyPct: phrase('Efficiency', 'Verim'),
    heatingKwhM3: phrase('Net heating value', 'Alt ısıl değer'),
    fullLoadH: phrase('Hours at full load', 'Tam yük çalışma saati'),
    billedKwhM3: phrase('Gross heating value', 'Üst ısıl değer'),
    eachM3h: phrase('Each boiler', 'Kazan başına'),
    gasM3h: plantFormulaTitles.gasFlow,
    inputKw: phrase('Heat input', 'Yakıt gücü'),
    seasonM3: phrase('In a season', 'Sezonluk'),
    billedKwh: phrase('Energy on the bill', 'Faturadaki enerji'),
  },
};
