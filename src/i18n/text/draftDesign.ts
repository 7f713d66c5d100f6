import type { BoilerFinding, BoilerStepCode } from '@/core/design/boilers';
import type { LoadFinding } from '@/core/design/loadChecks';
import type { TankFinding, TankMissingCode, TankStepCode } from '@/core/design/tank';
import { phrase, type Phrase, type PhraseTable } from '@/i18n/phrase';

type DraftFinding = LoadFinding | BoilerFinding | TankFinding;

export const draftFindingText: PhraseTable<DraftFinding['code']> = {
  typedLoadLow: phrase(
    'The typed load of {load} is only {share} of the {usual} calculated for this building. Check that it still applies.',
    'Elle girilen yük ({load}), bu bina için hesaplanan {usual} değerinin yalnızca {share} kadarı. Hâlâ geçerli olduğunu kontrol edin.',
  ),
  roomLossesLow: phrase(
    'The rooms add up to {load}, only {share} of the {usual} estimated from the area. Their losses hold no reserve: check walls, windows and typed losses before you buy boilers.',
    'Oda kayıplarının toplamı {load}; alandan tahmin edilen {usual} değerinin yalnızca {share} kadarı. Bu kayıplarda emniyet payı yok: kazan almadan önce duvarları, pencereleri ve girilen kayıpları kontrol edin.',
  ),
  boilersShort: phrase(
    'The boilers give {total}, which is {short} short of the {need} needed.',
    'Kazanlar {total} veriyor; ihtiyaç {need}. Eksik kapasite: {short}.',
  ),
  lowReserve: phrase(
    'The boilers cover the need with only {reserve} in reserve. The usual reserve is 10 %.',
    'Kazanlar ihtiyacı yalnızca {reserve} emniyet payıyla karşılıyor. Olağan pay %10.',
  ),
  fewerBoilersCover: phrase(
    '{count} × {size} would also cover the need, with only {reserve} in reserve.',
    '{count} × {size} de ihtiyacı karşılar; ancak emniyet payı yalnızca {reserve} olur.',
  ),
  manyBoilers: phrase(
    '{count} boilers are more than the {limit} that one cascade usually holds. List larger sizes or split the plant.',
    '{count} kazan, bir kaskad için olağan sınırı ({limit}) aşıyor. Listeye daha büyük kapasiteler ekleyin ya da tesisi bölün.',
  ),
  largerBoilersHelp: phrase(
    'With larger sizes in the list, {count} × {size} would do.',
    'Listede daha büyük kapasiteler olursa {count} × {size} yeterli olur.',
  ),
  oversized: phrase(
    'At {total} the plant is {ratio} times the need. An oversized boiler cycles and wastes fuel.',
    '{total} kapasite, ihtiyacın {ratio} katı. Büyük seçilen kazan sık devreye girip çıkar ve yakıt israf eder.',
  ),
  singleBoilerUnlisted: phrase(
    'A single boiler needs {size}, but the largest in the list is {largest}.',
    'Tek kazan için {size} gerekiyor; listedeki en büyük kapasite {largest}.',
  ),
  tankShort: phrase(
    'The tanks hold {total}, which is {short} short of the need.',
    'Boyler hacmi {total}; ihtiyacı karşılamıyor. Eksik hacim: {short}.',
  ),
  manyTanks: phrase(
    '{count} tanks are more than the usual {limit}. List larger sizes or split the plant.',
    '{count} boyler, olağan sınırı ({limit}) aşıyor. Listeye daha büyük hacimler ekleyin ya da tesisi bölün.',
  ),
  reheatTooSlow: phrase(
    'With the typed reheat power the tank takes {time} instead of {wanted}.',
    'Girilen ısıtma gücüyle boyler {wanted} yerine {time} içinde ısınır.',
  ),
  coilsTooSlow: phrase(
    'The coils take {time} to reheat the tank instead of {wanted}.',
    'Serpantin, boyleri {wanted} yerine {time} içinde ısıtıyor.',
  ),
  coilsExceedBoilers: phrase(
    'The coils can take {coils}, but the boilers give {boilers}. Reheating takes at least {time}.',
    'Serpantin gücü {coils}, kazanlar ise {boilers} veriyor. Isınma en az {time} sürer.',
  ),
};

export const draftCureText: PhraseTable<DraftFinding['cures'][number]['code']> = {
  resetLoad: phrase('Use the calculated load', 'Hesaplanan yükü kullan'),
  resetBoilers: phrase('Use the suggested boilers', 'Önerilen kazanları kullan'),
  useBoilers: phrase('Use {count} × {size}', '{count} × {size} kullan'),
  addLargeSizes: phrase('Add 80–150 kW to the list', 'Listeye 80–150 kW ekle'),
  enableCascade: phrase('Switch cascade on', 'Kaskadı aç'),
  resetTank: phrase('Use the suggested tanks', 'Önerilen boyleri kullan'),
  setCoil: phrase('Use a coil of {power}', '{power} serpantin kullan'),
  setReheatTime: phrase('Allow {time}', 'Süreyi {time} yap'),
  resetReheat: phrase('Use the calculated power', 'Hesaplanan gücü kullan'),
};

export const draftMissingText: PhraseTable<TankMissingCode> = {
  occupantsMissing: phrase(
    'Occupants are missing in {count} flats',
    '{count} dairede kişi sayısı eksik',
    'Occupants are missing in one flat',
  ),
  tankNeedMissing: phrase(
    'Hot-water need: shops have no occupants to work it out from',
    'Sıcak su ihtiyacı: dükkânlar için kişi sayısından hesaplanamaz',
  ),
};

export const draftStepTitles: Record<BoilerStepCode | TankStepCode, Phrase> = {
  needWithPriority: phrase('Need: the larger of heating and reheat', 'İhtiyaç: ısıtma ile boyler gücünden büyük olanı'),
  needInParallel: phrase('Need: heating plus reheat', 'İhtiyaç: ısıtma ile boyler gücünün toplamı'),
  needWithReserve: phrase('Need with 10 % reserve', '%10 emniyet paylı ihtiyaç'),
  boilerCount: phrase('Number of boilers', 'Kazan adedi'),
  needPerBoiler: phrase('Need for each boiler', 'Kazan başına ihtiyaç'),
  boilerSize: phrase('Size of each boiler', 'Seçilen kazan kapasitesi'),
  boilerReserve: phrase('Real reserve', 'Gerçek emniyet payı'),
  tankNeed: phrase('Hot water needed at 60 °C', '60 °C sıcak su ihtiyacı'),
  tankVolume: phrase('Installed volume', 'Kurulu hacim'),
  storedEnergy: phrase('Energy to heat it', 'Isıtmak için gereken enerji'),
  reheatPower: phrase('Power to reheat it in time', 'İstenen sürede ısıtmak için gereken güç'),
  reheatMinutes: phrase('Reheat time with the coil', 'Serpantinle ısınma süresi'),
};
