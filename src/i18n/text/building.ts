import type { Insulation } from '@/core/project/basis';
import { phrase, type Phrase } from '@/i18n/phrase';

export const insulationText: Record<Insulation, Phrase> = {
  none: phrase('None', 'Yalıtımsız'),
  old: phrase('Old standard', 'Eski standart'),
  current: phrase('Current standard', 'Güncel standart'),
};

export const buildingText = {
  flatNumber: phrase('Flat {number}', 'Daire {number}'),
  shopNumber: phrase('Shop {number}', 'Dükkân {number}'),
  house: phrase('House', 'Müstakil ev'),
  groundFloor: phrase('Ground floor', 'Zemin kat'),
  floorNumber: phrase('Floor {number}', '{number}. kat'),
  floors: phrase('{count} floors', '{count} kat', '1 floor'),
  flats: phrase('{count} flats', '{count} daire', '1 flat'),
  shops: phrase('{count} shops', '{count} dükkân', '1 shop'),
  people: phrase('{count} people', '{count} kişi', '1 person'),
  projectName: phrase('Project name', 'Proje adı'),
  client: phrase('Client', 'Müşteri'),
  address: phrase('Address', 'Adres'),
  place: phrase('Province or district', 'İl veya ilçe'),
  zone: phrase('Zone {zone}', '{zone}. bölge'),
  climateZone: phrase('Climate zone (TS 825:2008)', 'İklim bölgesi (TS 825:2008)'),
  outdoor: phrase('Design outdoor temperature', 'Dış hesap sıcaklığı'),
  indoor: phrase('Indoor temperature', 'İç ortam sıcaklığı'),
  insulation: phrase('Insulation', 'Isı yalıtımı'),
  factor: phrase('Factor at 30 K', 'Birim ısı kaybı (30 K için)'),
  effective: phrase('Effective at these temperatures', 'Bu sıcaklıklarda birim ısı kaybı'),
  netArea: phrase('Net area', 'Net alan'),
  occupants: phrase('Occupants', 'Kişi sayısı'),
  heatLoad: phrase('Heat load', 'Isı yükü'),
  boilers: phrase('Boilers', 'Kazan'),
  tanks: phrase('Hot-water tanks', 'Boyler'),
  reserve: phrase('Reserve', 'Emniyet payı'),
  ruleOfThumb: phrase(
    'The trade’s kcal/h·m³ rule of thumb gives two to three times this load. It is meant for picking radiators and combi boilers, takes no credit for today’s insulation and holds a large margin. A central boiler sized by it cycles and wastes fuel.',
    'Piyasadaki kcal/h·m³ pratik hesabı bu yükün iki-üç katını verir. O hesap radyatör ve kombi seçimi içindir; bugünkü yalıtımı dikkate almaz ve büyük bir emniyet payı içerir. Ona göre seçilen merkezi kazan sık devreye girip çıkar ve yakıt israf eder.',
  ),
};
