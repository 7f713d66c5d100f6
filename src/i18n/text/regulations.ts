import type { Regulation } from '@/core/design/plant/regulations';
import { phrase, type Phrase } from '@/i18n/phrase';

export const regulationHeading = phrase('Check the current regulation', 'Güncel mevzuatı kontrol edin');

export const regulationCaveat = phrase(
  'Reminders from secondary sources, not legal advice. The legal floor area is larger than the flats’ net area, so area limits are flagged early.',
  'İkincil kaynaklardan derlenmiş hatırlatmalardır; hukuki görüş değildir. Yasal alan dairelerin net alanından büyük olduğu için alan sınırları erken bildirilir.',
);

export const regulationText: Record<Regulation, Phrase> = {
  centralHeating: phrase(
    'A new building of 2,000 m² or more must have central heating (Regulation on Energy Performance in Buildings, art. 13).',
    '2.000 m² ve üzeri yeni binalarda merkezi ısıtma zorunludur (Binalarda Enerji Performansı Yönetmeliği, md. 13).',
  ),
  hottestZone: phrase(
    'Parts of this province lie in the hottest zone, which is reported to be exempt from that since 2025.',
    'Bu ilin bir bölümü en sıcak iklim bölgesindedir; bu bölgenin 2025’ten beri zorunluluktan muaf olduğu bildirilmektedir.',
  ),
  nearlyZeroEnergy: phrase(
    'Since 2025 a new building of 2,000 m² or more must be nearly zero-energy: class B, with 10 % renewables.',
    '2025’ten beri 2.000 m² ve üzeri yeni binalar neredeyse sıfır enerjili olmalıdır: B sınıfı ve %10 yenilenebilir enerji.',
  ),
  ownersAgree: phrase(
    'From 2,000 m², going from central to individual heating needs every owner’s consent (Law 634, art. 42).',
    '2.000 m² ve üzerinde merkezi ısıtmadan bireysel ısıtmaya geçiş için oy birliği gerekir (634 sayılı Kanun, md. 42).',
  ),
  costAllocation: phrase(
    'A central system needs heat cost allocation and temperature controls (Law 5627).',
    'Merkezi sistemde ısı gider paylaşımı ve sıcaklık kontrolü gerekir (5627 sayılı Kanun).',
  ),
  highRise: phrase(
    'Above 21.5 m of building height, the rules for high-rise buildings apply.',
    'Bina yüksekliği 21,5 m’yi aşınca yüksek bina kuralları uygulanır.',
  ),
  oneDoor: phrase(
    'A boiler room of 50–350 kW needs at least one door, and two exits if it is over 100 m².',
    '50–350 kW kazan dairesinde en az bir kapı, 100 m²’den büyükse iki çıkış gerekir.',
  ),
  twoExits: phrase('A boiler room over 350 kW needs two exits.', '350 kW üzeri kazan dairesinde iki çıkış gerekir.'),
  fireEnclosure: phrase(
    'The boiler room’s walls must resist fire for 120 minutes, and its doors for 90.',
    'Kazan dairesinin duvarları 120, kapıları 90 dakika yangına dayanıklı olmalıdır.',
  ),
  gasBoilerRoom: phrase(
    'From about 70 kW, gas distributors usually apply their boiler-room rules.',
    'Gaz dağıtım şirketleri genellikle 70 kW’tan itibaren kazan dairesi şartlarını uygular.',
  ),
  pressureLimiter: phrase(
    'A boiler above 300 kW also needs a pressure limiter (method of EN 12828).',
    '300 kW üzeri kazanda ayrıca basınç sınırlayıcı gerekir (EN 12828 yöntemi).',
  ),
  lowWaterProtection: phrase(
    'A plant on the roof needs low-water protection (method of EN 12828).',
    'Çatı kazan dairesinde susuz çalışma emniyeti gerekir (EN 12828 yöntemi).',
  ),
};
