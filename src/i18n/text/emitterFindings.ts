import type { EmitterCureCode, EmitterFindingCode } from '@/core/design/emitters/types';
import { phrase, type PhraseTable } from '@/i18n/phrase';

export const emitterFindingText: PhraseTable<EmitterFindingCode> = {
  noEmitters: phrase(
    'Nothing heats the rooms: underfloor heating and radiators are both off.',
    'Odaları ısıtan bir sistem yok: yerden ısıtma da radyatör de kapalı.',
  ),
  tooManyTerminals: phrase(
    'The flats would have more than {limit} different circuits and radiators, so none is laid out and no pump is sized for them. Split the building into several projects, or let flats share their rooms.',
    'Dairelerdeki farklı devre ve radyatör sayısı {limit} sınırını aşıyor; bu yüzden hiçbiri yerleştirilmedi ve pompaları seçilmedi. Binayı birkaç projeye bölün ya da dairelerde ortak oda planı kullanın.',
  ),
  radiatorsUnused: phrase(
    'Radiators are on, but no room has one: the floor is enough. Choose one in a room, such as a bathroom.',
    'Radyatör açık ama hiçbir odada yok: yerden ısıtma yetiyor. Banyo gibi bir odada radyatörü seçebilirsiniz.',
  ),
  floorUnused: phrase(
    'Underfloor heating is on, but every room has only radiators.',
    'Yerden ısıtma açık ama bütün odalar yalnız radyatörle ısıtılıyor.',
  ),
  roomsExceedFlat: phrase(
    'In {count} flats the rooms are larger than the flat, by up to {worst}. The load follows the rooms.',
    '{count} dairede odaların toplamı daire alanını aşıyor (en çok {worst}). Isı yükü odalara göre alındı.',
    'The rooms are {worst} larger than their flat. The load follows the rooms.',
  ),
  wallsAssumed: phrase(
    '{count} rooms are calculated from typical walls and windows, and without the estimate’s reserve. Enter the real ones before you choose boilers by this load.',
    '{count} oda tipik duvar ve pencere ölçüleriyle, tahmindeki emniyet payı olmadan hesaplandı. Bu yüke göre kazan seçmeden önce gerçek ölçüleri girin.',
    'A room is calculated from typical walls and windows, and without the estimate’s reserve. Enter the real ones before you choose boilers by this load.',
  ),
  roomTooManyTerminals: phrase(
    '{count} rooms would need up to {worst} circuits or radiators; above {limit} none is laid out. Check their supply lengths and the water temperatures.',
    '{count} odada devre ya da radyatör sayısı {worst} adede çıkıyor; {limit} adedin üstü yerleştirilmez. Kolektöre uzaklığı ve su sıcaklıklarını kontrol edin.',
    'A room would need {worst} circuits or radiators; above {limit} none is laid out. Check its supply length and the water temperatures.',
  ),
  floorShort: phrase(
    'Underfloor heating falls {total} short in {count} spaces, by up to {worst} in one.',
    'Yerden ısıtma {count} mahalde yetmiyor: toplam {total} eksik, bir mahalde en çok {worst}.',
    'The floor falls {total} short of the room’s heat loss.',
  ),
  radiatorWaterInvalid: phrase(
    'No radiator can be sized at these water temperatures. The return must be warmer than the room, and at least 2 K below the supply.',
    'Bu su sıcaklıklarıyla radyatör seçilemez. Dönüş, odadan sıcak ve gidişten en az 2 K düşük olmalı.',
  ),
  radiatorsShort: phrase(
    'The typed radiators are too small in {count} rooms: {total} short in all.',
    'Elle girilen radyatörler {count} odada küçük kalıyor: toplam {total} eksik.',
    'The typed radiators fall {total} short of the room’s heat loss.',
  ),
  loopTooLong: phrase(
    '{count} edited circuits are longer than {limit}; the longest is {worst}.',
    'Elle düzenlenen {count} devre {limit} sınırını aşıyor; en uzunu {worst}.',
    'An edited circuit is {worst} long; the limit is {limit}.',
  ),
  loopFlowLow: phrase(
    'The typed flow of {count} circuits is too low to carry their heat, by up to {worst}.',
    '{count} devrede elle girilen debi ısıyı taşımaya yetmiyor (en çok {worst} eksik).',
    'A circuit’s typed flow is {worst} too low to carry its heat.',
  ),
  manifoldOverfull: phrase(
    '{count} manifolds have more circuits than ports, by up to {worst}.',
    '{count} kolektörde devre sayısı ağız sayısını aşıyor (en çok {worst} fazla).',
    'A manifold has more circuits than ports: {worst} too many.',
  ),
  circuitsUnassigned: phrase(
    'Circuits on no manifold: {total}. Pumps and parts count them all the same.',
    'Kolektöre bağlanmamış devre: {total}. Pompa ve malzeme hesabına yine de katıldı.',
  ),
  circuitsOutOfStep: phrase(
    'In {count} rooms the edited circuits differ from what area and spacing call for, by up to {worst} of pipe.',
    '{count} odada elle düzenlenen devreler alan ve boru aralığının gerektirdiği boydan farklı (en çok {worst}).',
    'The edited circuits differ by {worst} of pipe from what the room’s area and spacing call for.',
  ),
  loopDropHigh: phrase(
    '{count} circuits have a high pressure drop, up to {worst}. The pump is sized for it; a larger pipe or ΔT would lower it.',
    '{count} devrede basınç kaybı yüksek (en çok {worst}). Pompa buna göre seçildi; daha büyük boru ya da ΔT kaybı düşürür.',
    'A circuit has a high pressure drop, {worst}. The pump is sized for it; a larger pipe or ΔT would lower it.',
  ),
};

export const emitterCureText: PhraseTable<EmitterCureCode> = {
  enableFloor: phrase('Use underfloor heating', 'Yerden ısıtmayı aç'),
  enableRadiators: phrase('Use radiators', 'Radyatörü aç'),
  disableFloor: phrase('Switch underfloor heating off', 'Yerden ısıtmayı kapat'),
  disableRadiators: phrase('Switch radiators off', 'Radyatörü kapat'),
  radiatorsInstead: phrase('Use radiators instead', 'Yalnız radyatörle ısıt'),
  closerSpacing: phrase('Lay the pipes closer', 'Boru aralığını sıklaştır'),
  useTile: phrase('Change the covering to tile', 'Kaplamayı seramik yap'),
  raiseFloorSupply: phrase('Raise the supply temperature', 'Gidiş sıcaklığını yükselt'),
  radiatorsForRest: phrase('Add radiators for the rest', 'Eksik kalan için radyatör ekle'),
  resetRadiators: phrase('Use the calculated radiators', 'Hesaplanan radyatörlere dön'),
  resetRadiatorWater: phrase('Go back to the assumed temperatures', 'Kabul edilen sıcaklıklara dön'),
  resplitCircuits: phrase('Replace the edited circuits with automatic ones', 'Düzenlenen devreleri otomatik böl'),
  resetFlows: phrase('Use the calculated flows', 'Hesaplanan debilere dön'),
  assignCircuits: phrase('Put them on manifolds', 'Kolektörlere bağla'),
  regroupManifolds: phrase('Regroup all manifolds automatically', 'Kolektörleri otomatik grupla'),
};
