import type { PlantCureCode, PlantFindingCode, PlantMissingCode } from '@/core/design/plant/codes';
import { phrase, type PhraseTable } from '@/i18n/phrase';

export const plantFindingText: PhraseTable<PlantFindingCode> = {
  capacityShort: phrase(
    '{tag}: the assigned {assigned} is {short} short of the {need} needed.',
    '{tag}: seçilen {assigned}, ihtiyacı ({need}) karşılamıyor. Eksik: {short}.',
  ),
  capacityLarge: phrase(
    '{tag}: the assigned {assigned} is more than twice the {need} needed.',
    '{tag}: seçilen {assigned}, ihtiyacın ({need}) iki katından fazla.',
  ),
  boilerReturnTooWarm: phrase(
    'The boilers’ return, {return}, is not below their supply, {supply}. No flow can carry heat like that.',
    'Kazan dönüşü ({return}), gidiş sıcaklığının ({supply}) altında değil. Bu rejimde hiçbir debi ısı taşıyamaz.',
  ),
  tooCoolForFloor: phrase(
    'The floor needs water at {needed}, but the header has only {header}.',
    'Yerden ısıtma için {needed} gidiş suyu gerekiyor; kolektördeki su yalnızca {header}.',
  ),
  tooCoolForRadiators: phrase(
    'The radiators need water at {needed}, but the header has only {header}.',
    'Radyatörler için {needed} gidiş suyu gerekiyor; kolektördeki su yalnızca {header}.',
  ),
  tooCoolForTank: phrase(
    'Water at {header} cannot heat the tank to 60 °C. Its coil needs at least {needed}.',
    '{header} sıcaklıktaki su, boyleri 60 °C’ye ısıtamaz. Serpantin için en az {needed} gerekir.',
  ),
  exchangerCrosses: phrase(
    'Impossible temperatures: the building’s return, {buildingReturn}, cannot cool the boilers’ water to {boilerReturn}.',
    'Sıcaklıklar mümkün değil: tesisat dönüşü ({buildingReturn}), kazan suyunu {boilerReturn} sıcaklığa soğutamaz.',
  ),
  primaryFlowShort: phrase(
    'Sized for a return of {boilerReturn}, the boiler pumps move less water than the building, which returns {buildingReturn}. The separator would mix the supply down.',
    '{boilerReturn} dönüşe göre seçilen kazan pompalarının debisi, {buildingReturn} ile dönen tesisatın debisinden az. Denge kabında gidiş suyu dönüşle karışıp soğur.',
  ),
  glycolFreezes: phrase(
    'With {share} glycol the water freezes at {freezing}, and the design outdoor temperature is {outdoor}.',
    '{share} glikollü su {freezing} sıcaklıkta donar; dış hesap sıcaklığı {outdoor}.',
  ),
  headerBeyondSeries: phrase(
    'The plant room’s {flow} is beyond the largest pipe. Split the building among several plant rooms, a project for each.',
    'Kazan dairesi debisi ({flow}) en büyük boruyu aşıyor. Binayı birkaç kazan dairesine bölüp her biri için ayrı proje açın.',
  ),
  mixerBeyondSeries: phrase(
    'A Kv of {kvs} is beyond the largest usual mixing valve. Allow a larger drop, or split the circuit.',
    'Gereken Kv ({kvs}), en büyük üç yollu vanayı aşıyor. Daha büyük bir basınç kaybına izin verin ya da devreyi bölün.',
  ),
  coilsNeedMoreFlow: phrase(
    'The tank pump is sized for {reheat}. The coils give their full {coils} only with more flow.',
    'Boyler pompası {reheat} için seçildi. Serpantin tam gücünü ({coils}) ancak daha yüksek debiyle verir.',
  ),
  boilersOverRated: phrase(
    'The boilers’ safety valve opens at {setting}, but the boilers are rated for {rating}.',
    'Kazan emniyet ventili {setting} basınçta açıyor; kazanların işletme basıncı ise en çok {rating}.',
  ),
  partsOverRated: phrase(
    'The lowest pipes and emitters can see {pressure}, but are rated for {rating}. Use stronger parts, or split the building into pressure zones.',
    'En alttaki boru ve ısıtıcılarda basınç {pressure} olabilir; dayanımları ise {rating}. Daha yüksek basınç sınıfı seçin ya da binayı basınç zonlarına bölün.',
  ),
  partsNeedRating: phrase(
    'The lowest pipes and emitters can see {pressure}. Order them rated for {rating}: ordinary radiators and manifolds may not be.',
    'En alttaki boru ve ısıtıcılarda basınç {pressure} olabilir. Bunları {rating} sınıfında sipariş edin; standart radyatör ve kolektörler yetmeyebilir.',
  ),
  noValveHighEnough: phrase(
    '{height} of water needs a safety valve of {needed}, and the highest usual one is {highest}. Put the plant on the roof, or split the building into pressure zones.',
    '{height} statik yükseklik için {needed} emniyet ventili gerekir; olağan en yüksek değer {highest}. Kazan dairesini çatıya alın ya da binayı basınç zonlarına bölün.',
  ),
  valveTooLow: phrase(
    'A safety valve of {setting} is too close to the pre-charge of {precharge}, and will weep. It should be at least {needed}.',
    '{setting} emniyet ventili, ön gaz basıncına ({precharge}) çok yakın; su kaçırır. En az {needed} olmalı.',
  ),
  pressureInvalid: phrase(
    'Pressure inputs invalid: under a safety valve of {setting}, no vessel can work at a pre-charge of {precharge}. The valve must be at least {needed}, and every part rated for it.',
    'Basınç değerleri geçersiz: {setting} emniyet ventiliyle, {precharge} ön gaz basıncında hiçbir tank çalışamaz. Ventil en az {needed} olmalı, tüm parçalar da bu basınca dayanmalı.',
  ),
  tapPressureTooHigh: phrase(
    'Cold water at {coldWater} is too much for any usual tank. Reduce it, and serve the upper floors as a zone of their own.',
    '{coldWater} soğuk su basıncı, olağan boylerler için çok yüksek. Basıncı düşürüp üst katları ayrı bir zondan besleyin.',
  ),
  tankNeedsRating: phrase(
    'The tanks and their vessel must be rated for {setting}. Ordinary ones stand 10 bar.',
    'Boyler ve genleşme tankı {setting} basınca dayanmalı. Standart ürünler 10 bar sınıfındadır.',
  ),
  tankValveTooLow: phrase(
    'A tank valve of {setting} is too low for cold water at {coldWater}. It should be at least {needed}.',
    '{setting} boyler ventili, {coldWater} soğuk su basıncı için düşük. En az {needed} olmalı.',
  ),
};

export const plantCureText: PhraseTable<PlantCureCode> = {
  resetCapacity: phrase('Use the suggested {value}', 'Önerileni kullan: {value}'),
  resetValve: phrase('Use a {setting} valve', '{setting} ventil kullan'),
  suggestedReturn: phrase('Use a return of {return}', 'Dönüşü {return} yap'),
  suggestedTemperatures: phrase('Run the boilers at {supply}/{return}', 'Kazan rejimini {supply}/{return} yap'),
  closerApproach: phrase(
    'Use a larger exchanger, at {supply}/{return}',
    'Daha büyük eşanjörle rejimi {supply}/{return} yap',
  ),
  usualRadiatorWater: phrase('Use the usual water temperatures', 'Olağan su sıcaklıklarını kullan'),
  setGlycol: phrase('Use {share} glycol', '{share} glikol kullan'),
  useWater: phrase('Use plain water and keep it heated', 'Glikolsüz su kullan, tesisatı sıcak tut'),
  useExchanger: phrase('Add a plate exchanger', 'Plakalı eşanjör ekle'),
  moveToRoof: phrase('Move the plant to the roof', 'Kazan dairesini çatıya al'),
  setPartsRating: phrase('Use parts rated for {rating}', '{rating} sınıfı malzeme kullan'),
  reduceColdWater: phrase('Reduce it to {pressure}', 'Basıncı {pressure} yap'),
  reheatAtCoils: phrase('Size for {coils}', '{coils} için hesapla'),
};

export const plantMissingText: PhraseTable<PlantMissingCode> = {
  noFloorLoops: phrase('No room has underfloor heating yet', 'Henüz yerden ısıtmalı oda yok'),
  noRadiators: phrase('No room has a radiator yet', 'Henüz radyatörlü oda yok'),
  noCircuits: phrase(
    'Underfloor heating or radiators, to size the building’s side from',
    'Tesisat tarafını hesaplamak için yerden ısıtma ya da radyatör',
  ),
};
