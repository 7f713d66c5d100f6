import type { FlagCode, RefusalCode } from '@/core/calculators/notices';
import { phrase, type PhraseTable } from '@/i18n/phrase';
import { draftFindingText } from '@/i18n/text/draftDesign';

/** `{label}` is the input that the notice is about. */
export const refusalText: PhraseTable<RefusalCode> = {
  notAllowed: phrase('{label}: this value is not possible.', '{label}: bu değer kullanılamaz.'),
  unreadable: phrase(
    '{label}: correct this entry to see the results.',
    '{label}: sonuçları görmek için bu alanı düzeltin.',
  ),
  pressureInvalid: phrase(
    'Pressure inputs invalid: the end pressure, {pe}, is not above the pre-charge, {p0}. A {setting} valve would work, if every part is rated for it.',
    'Basınç değerleri geçersiz: üst işletme basıncı ({pe}), ön gaz basıncından ({p0}) büyük değil. Tüm ekipmanlar bu basınca uygunsa {setting} ventil yeterli olur.',
  ),
  pressureBeyondValves: phrase(
    'Pressure inputs invalid: the end pressure, {pe}, is not above the pre-charge, {p0}. No usual valve suits this height; split the system with an exchanger.',
    'Basınç değerleri geçersiz: üst işletme basıncı ({pe}), ön gaz basıncından ({p0}) büyük değil. Bu yüksekliğe uygun standart ventil yok; sistemi eşanjörle zonlara ayırın.',
  ),
  noExpansion: phrase(
    'The water does not expand: it must get warmer than its filling temperature, {fill}.',
    'Su genleşmiyor: en yüksek sıcaklık, dolum sıcaklığından ({fill}) büyük olmalı.',
  ),
  hotSideWarms: phrase(
    'Impossible temperatures: the hot side leaves warmer than it comes in.',
    'Sıcaklıklar geçersiz: primer çıkış, primer girişten yüksek olamaz.',
  ),
  coldSideCools: phrase(
    'Impossible temperatures: the cold side leaves cooler than it comes in.',
    'Sıcaklıklar geçersiz: sekonder çıkış, sekonder girişten düşük olamaz.',
  ),
  hotEndCrosses: phrase(
    'Impossible temperatures: the cold side must leave cooler than the hot side comes in.',
    'Sıcaklıklar geçersiz: sekonder çıkış, primer girişten düşük olmalı.',
  ),
  coldEndCrosses: phrase(
    'Impossible temperatures: the cold side must come in cooler than the hot side leaves.',
    'Sıcaklıklar geçersiz: sekonder giriş, primer çıkıştan düşük olmalı.',
  ),
  concentrationOutOfRange: phrase(
    'Glycol mixtures are known from {min} to {max}.',
    'Glikol oranı {min} ile {max} arasında olmalı.',
  ),
  frozen: phrase('This fluid freezes at {freezing}.', 'Bu akışkan {freezing} sıcaklıkta donar.'),
  temperatureOutOfRange: phrase(
    'This fluid’s properties are known from {min} to {max}.',
    'Bu akışkanın özellikleri {min} ile {max} arasında biliniyor.',
  ),
  supplyFillsLoop: phrase(
    'The pipes to the manifold and back fill the whole circuit. The distance must be below {half}.',
    'Kolektör bağlantısı devrenin tamamını dolduruyor. Uzaklık {half} altında olmalı.',
  ),
  returnAboveSupply: phrase('The return cannot be warmer than the supply.', 'Dönüş, gidişten sıcak olamaz.'),
  returnNotAboveRoom: phrase('The return must be warmer than the room.', 'Dönüş, oda sıcaklığından yüksek olmalı.'),
  noTemperatureDrop: phrase('The return must be cooler than the supply.', 'Dönüş, gidişten soğuk olmalı.'),
  wallFillsPipe: phrase('This wall leaves no bore in the pipe.', 'Bu et kalınlığıyla boruda iç çap kalmıyor.'),
  roughnessFillsPipe: phrase('This roughness would fill the bore.', 'Bu pürüzlülük boru kesitini kapatıyor.'),
  floorBeyondMethod: phrase(
    'This floor lies too far outside the method. Check the pipe and the screed.',
    'Bu zemin, yöntemin geçerlilik sınırlarının çok dışında kalıyor. Boru ve şap değerlerini kontrol edin.',
  ),
  storeNotAboveCold: phrase(
    'The cold water must be cooler than the store, and than 60 °C.',
    'Şebeke suyu, depolama sıcaklığından ve 60 °C’den soğuk olmalı.',
  ),
  useNotBetween: phrase(
    'Water at the tap must be warmer than the cold water, and no warmer than the store.',
    'Kullanım sıcaklığı şebeke suyundan yüksek olmalı, depolama sıcaklığını aşmamalı.',
  ),
  headerBelowSupply: phrase(
    'Mixing only cools: the header must be at least as warm as the supply.',
    'Karışım yalnızca soğutur: kolektör sıcaklığı, gidiş sıcaklığından düşük olamaz.',
  ),
  noFixtures: phrase('No fixture is counted. Enter at least one.', 'Hiç armatür girilmedi. En az bir armatür girin.'),
  belowAbsoluteZero: phrase('This is below absolute zero.', 'Bu değer mutlak sıfırın altında.'),
};

export const flagText: PhraseTable<FlagCode> = {
  unusual: phrase(
    '{label}: {value} is outside the usual {min} to {max}. Check it before you rely on the result.',
    '{label}: {value}, olağan aralığın ({min} – {max}) dışında. Sonucu kullanmadan önce kontrol edin.',
  ),
  pumpTooWeak: phrase(
    'In this system the pump gives {flow}, less than the {need} needed.',
    'Pompa bu sistemde {flow} veriyor; gereken debi {need}.',
  ),
  tooFast: phrase('The velocity, {velocity}, is above the limit of {limit}.', 'Su hızı {velocity}; sınır {limit}.'),
  tooSteep: phrase(
    'The friction rate, {gradient}, is above the limit of {limit}.',
    'Birim basınç kaybı {gradient}; sınır {limit}.',
  ),
  beyondSeries: phrase(
    'Even {size}, the largest of this series, is too small. Choose another pipe or split the flow.',
    'Bu serinin en büyük çapı ({size}) bile yetmiyor. Başka bir boru seçin ya da debiyi bölün.',
  ),
  transitional: phrase(
    'The flow is between laminar and turbulent, where friction is uncertain.',
    'Akış laminer ile türbülanslı arasında; bu bölgede sürtünme belirsizdir.',
  ),
  mainsSuffice: phrase(
    'The inlet pressure is enough: no booster is needed.',
    'Giriş basıncı yeterli; hidrofor gerekmiyor.',
  ),
  needsZoning: phrase(
    'The set stops at {pressure}, so outlets up to {height} above it see more than {limit}. Fit reducing valves there, or split the building into zones.',
    'Hidrofor {pressure} basınçta duruyor; {height} yüksekliğe kadar olan armatürlerde basınç {limit} üzerinde. Bu katlara basınç düşürücü koyun ya da binayı zonlara ayırın.',
  ),
  beyondDin: phrase(
    'The summed flow, {sum}, is outside the range of the DIN method, {min} to {max}.',
    'Toplam debi ({sum}), DIN yönteminin aralığı ({min} – {max}) dışında.',
  ),
  narrowWindow: phrase(
    'Only {gap} lies between pre-charge and end pressure. The tank grows out of proportion and the valve will weep. A higher setting needs every part to be rated for it.',
    'Ön gaz ile üst işletme basıncı arasında yalnızca {gap} var. Tank aşırı büyür, ventil su kaçırır. Ventil ayarı yükseltilirse tüm ekipmanlar bu basınca uygun olmalı.',
  ),
  valveTooClose: phrase(
    'A valve of at least {least} is advised for this pre-charge, with every part rated for it.',
    'Bu ön gaz basıncı için en az {least} ventil önerilir; tüm ekipmanlar bu basınca uygun olmalı.',
  ),
  lowPrecharge: phrase(
    'The formula gives a pre-charge of only {precharge}. Set 1 bar, which needs {volume}: the chosen size and the fill pressures are for that.',
    'Formül yalnızca {precharge} ön gaz basıncı veriyor. 1 bar ayarlayın; bunun için {volume} gerekir. Seçilen hacim ve dolum basınçları buna göredir.',
  ),
  vesselTooSmall: phrase(
    'The chosen tank is smaller than the {need} needed.',
    'Seçilen tank, gereken hacimden ({need}) küçük.',
  ),
  sizeRaised: phrase(
    '{next} would cover the volume, but its fill pressure is hard to hit on an ordinary gauge. So {chosen} is chosen.',
    '{next} hacim olarak yeterli; ancak dolum basıncını sıradan bir manometreyle tutturmak zor. Bu yüzden {chosen} seçildi.',
  ),
  fillTooTight: phrase(
    'With this tank the right fill pressure is hard to hit on an ordinary gauge.',
    'Bu tankta doğru dolum basıncını sıradan bir manometreyle tutturmak zor.',
  ),
  loopDropHigh: phrase(
    'Each circuit drops {drop}, above the limit of {limit}. Shorter circuits or a larger ΔT would lower it.',
    'Devre basınç kaybı {drop}; sınır {limit}. Devreleri kısaltın ya da ΔT değerini büyütün.',
  ),
  loopSlow: phrase(
    'At {velocity}, below {limit}, a circuit may not carry its air out. Flush it well.',
    'Su hızı {velocity}; {limit} altında devredeki hava atılamayabilir. Dolumda havasını iyice alın.',
  ),
  floorShort: phrase(
    'With water at {supply} / {back} the floor falls {short} short. Warmer water, closer pipes or a lighter covering would cure it.',
    '{supply} / {back} suyla zemin yükü karşılamıyor; eksik {short}. Gidiş sıcaklığını yükseltin, boru aralığını daraltın ya da daha iletken kaplama seçin.',
  ),
  floorBeyondLimit: phrase(
    'The room needs {need}, but the floor may give only {limit} within its surface limit. Add a radiator for the missing {short}, or insulate.',
    'Oda {need} istiyor; zemin, yüzey sıcaklığı sınırında en çok {limit} verebilir. Eksik {short} için radyatör ekleyin ya da yalıtımı artırın.',
  ),
  floorTooWarm: phrase(
    'The floor gets warmer than {surface} above the pipes. Within that limit it gives {limit}: lower the supply temperature.',
    'Boru üstünde yüzey sıcaklığı {surface} sınırını aşıyor. Bu sınırda zemin {limit} verir; gidiş sıcaklığını düşürün.',
  ),
  floorNotChecked: phrase(
    'Water at {supply} / {back} would return no warmer than the room, so the floor’s output is not worked out.',
    '{supply} / {back} rejiminde dönüş suyu odadan sıcak değil; zeminin ısıl gücü hesaplanmadı.',
  ),
  thinScreed: phrase(
    'The screed is thinner than the method covers, so the output is uncertain.',
    'Şap, yöntemin kapsadığından ince; ısıl güç belirsizdir.',
  ),
  tankShort: phrase(
    'The installed volume is {short} short of the need.',
    'Kurulu hacim ihtiyacı karşılamıyor; eksik {short}.',
  ),
  reheatSlow: phrase(
    'The coil is too small: keeping up with the demand and reheating within {time} takes {need}.',
    'Serpantin küçük: ihtiyacı karşılamak ve boyleri {time} içinde ısıtmak için {need} gerekir.',
  ),
  noWaterFlow: phrase(
    'A side that keeps its temperature carries no heat as water, so it has no flow here. Only steam or a refrigerant does that.',
    'Sıcaklığı değişmeyen taraf su olarak ısı taşımaz; debisi hesaplanmadı. Bu durum yalnızca buhar veya soğutucu akışkanda görülür.',
  ),
  closeApproach: phrase(
    'At one end the two sides are only {approach} apart, which takes a very large exchanger.',
    'Bir uçta iki taraf arasında yalnızca {approach} fark var; bu, çok büyük bir eşanjör gerektirir.',
  ),
  boilersShort: draftFindingText.boilersShort,
  lowReserve: phrase(
    'The boilers cover the need with {reserve} in reserve, instead of {margin}.',
    'Kazanlar ihtiyacı {margin} yerine {reserve} emniyet payıyla karşılıyor.',
  ),
  manyBoilers: draftFindingText.manyBoilers,
  fewerBoilersCover: draftFindingText.fewerBoilersCover,
  lowAuthority: phrase(
    'With an authority of {authority}, below {least}, the valve does little until it is nearly shut.',
    'Otorite {authority}; {least} altında vana, kapanmaya yaklaşana kadar debiyi pek etkilemez.',
  ),
  valveTooSmall: phrase(
    'This valve drops {drop}, more than the {wanted} allowed.',
    'Bu vananın kaybı {drop}; ayrılan kayıp {wanted}.',
  ),
  supplyDiluted: phrase(
    'The system draws more than the boilers give, so its supply is {drop} cooler than theirs.',
    'Tesisat debisi kazan debisinden büyük; gidiş suyu kazan çıkışından {drop} daha soğuk olur.',
  ),
  returnWarmed: phrase(
    'The boilers give more than the system draws, so their return is {rise} warmer and they condense less.',
    'Kazan debisi tesisat debisinden büyük; kazan dönüşü {rise} ısınır ve yoğuşma azalır.',
  ),
  aboveTarget: phrase(
    'The U-value is above {target}. Another {added} of insulation would reach it.',
    'U değeri hedefin ({target}) üzerinde. {added} daha yalıtım eklenirse hedefe ulaşılır.',
  ),
  regulationDecides: phrase(
    'The residents use {use}, but the regulation asks for at least {least}. Check its current text.',
    'Tüketim {use}; ancak yönetmelik en az {least} istiyor. Güncel metni kontrol edin.',
  ),
};
