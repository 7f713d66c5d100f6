import type { PlantStepCode } from '@/core/design/plant/codes';
import type { EquipmentKind, FigureCode } from '@/core/design/plant/equipment';
import { phrase, type Phrase } from '@/i18n/phrase';

import { plantFormulaTitles } from './plantFormulas';

export const equipmentNames: Record<EquipmentKind, Phrase> = {
  boiler: phrase('Boiler', 'Kazan'),
  'pump:boiler': phrase('Boiler pump', 'Kazan pompası'),
  'expansion:boiler': phrase('Boiler’s own vessel', 'Kazan genleşme tankı'),
  'safetyValve:boiler': phrase('Boiler safety valve', 'Kazan emniyet ventili'),
  gas: phrase('Gas supply', 'Doğal gaz hattı'),
  separator: phrase('Hydraulic separator', 'Denge kabı'),
  heatExchanger: phrase('Plate heat exchanger', 'Plakalı eşanjör'),
  'expansion:primary': phrase('Primary expansion vessel', 'Primer genleşme tankı'),
  'expansion:main': phrase('Main expansion vessel', 'Ana genleşme tankı'),
  'safetyValve:secondary': phrase('Secondary safety valve', 'Sekonder emniyet ventili'),
  'pump:ufh': phrase('Underfloor pump', 'Yerden ısıtma pompası'),
  'mixer:ufh': phrase('Underfloor mixing valve', 'Yerden ısıtma üç yollu vanası'),
  'manifold:ufh': phrase('Underfloor manifolds', 'Yerden ısıtma kolektörleri'),
  'pump:radiators': phrase('Radiator pump', 'Radyatör pompası'),
  'mixer:radiators': phrase('Radiator mixing valve', 'Radyatör üç yollu vanası'),
  radiators: phrase('Radiators', 'Radyatörler'),
  tank: phrase('Hot-water tank', 'Boyler'),
  'pump:tank': phrase('Tank pump', 'Boyler pompası'),
  'pump:recirculation': phrase('Recirculation pump', 'Resirkülasyon pompası'),
  'expansion:potable': phrase('Tap-water vessel', 'Kullanım suyu genleşme tankı'),
  'safetyValve:tank': phrase('Tank safety valve', 'Boyler emniyet ventili'),
};

export const equipmentReasons: Record<EquipmentKind, Phrase> = {
  boiler: phrase(
    'Makes the heat that the building loses on the coldest design day. In a cascade, equal boilers fire one by one as the load rises, and the others carry on when one fails.',
    'Binanın en soğuk hesap gününde kaybettiği ısıyı üretir. Kaskadda eş kazanlar yük arttıkça sırayla devreye girer; biri arızalanırsa diğerleri çalışmayı sürdürür.',
  ),
  'pump:boiler': phrase(
    'Gives each boiler its full flow, whatever the building takes. Leave it out if the boiler has one built in.',
    'Tesisatın debisinden bağımsız olarak her kazana tam debisini verir. Kazanda dahili pompa varsa ayrıca almayın.',
  ),
  'expansion:boiler': phrase(
    'Takes up the expansion of one boiler’s water while its valves are shut and the main vessel cannot.',
    'Vanaları kapatılan kazan ana tanka ulaşamadığında, kazandaki suyun genleşmesini karşılar.',
  ),
  'safetyValve:boiler': phrase(
    'Lets water out before the pressure can burst the boiler. Each boiler has its own, with nothing closable between them. Its size is a guide: the maker’s certified capacity decides.',
    'Basınç kazana zarar vermeden suyu tahliye eder. Her kazanın kendi ventili olur; araya vana konmaz. Çap yol göstericidir; üreticinin belgeli kapasitesi esastır.',
  ),
  gas: phrase(
    'The meter and gas line must carry what all boilers burn at full output. The gas distributor approves the final design.',
    'Sayaç ve gaz hattı, tüm kazanların tam yükte yaktığı gazı taşımalıdır. Kesin projeyi gaz dağıtım şirketi onaylar.',
  ),
  separator: phrase(
    'Lets the boiler pumps and the building’s pumps run without disturbing each other, and lets air and dirt out of the water.',
    'Kazan pompalarıyla tesisat pompalarının birbirini etkilemeden çalışmasını sağlar; sudaki havayı ve tortuyu ayırır.',
  ),
  heatExchanger: phrase(
    'Passes heat on without mixing the two waters. It keeps the sludge of old pipes, and the pressure of a tall building, away from the boilers.',
    'Isıyı iki suyu karıştırmadan aktarır. Eski tesisatın çamurunu ve yüksek binanın basıncını kazanlardan uzak tutar.',
  ),
  'expansion:primary': phrase(
    'Behind an exchanger the boilers have their own closed body of water, which needs its own vessel.',
    'Eşanjörlü sistemde kazan tarafı ayrı bir kapalı devredir; kendi genleşme tankı gerekir.',
  ),
  'expansion:main': phrase(
    'Water grows as it warms. The vessel takes that up, so that the safety valve stays shut when hot and the top floor stays under pressure when cold.',
    'Su ısındıkça genleşir. Tank bu hacmi karşılar; böylece sıcakken emniyet ventili açmaz, soğukken de en üst kat basınçsız kalmaz.',
  ),
  'safetyValve:secondary': phrase(
    'The exchanger heats the building’s water, which the boilers’ valves do not protect. Its size is a guide: the maker’s certified capacity decides.',
    'Eşanjörün ısıttığı tesisat suyunu kazan ventilleri korumaz. Çap yol göstericidir; üreticinin belgeli kapasitesi esastır.',
  ),
  'pump:ufh': phrase(
    'Drives the water through the mains, risers and the hardest loop. The building’s height adds nothing to its head, since the water comes back down.',
    'Suyu ana hat, kolonlar ve en dirençli devre boyunca dolaştırır. Su geri indiği için bina yüksekliği basma yüksekliğine eklenmez.',
  ),
  'mixer:ufh': phrase(
    'Header water is too hot for a floor. The valve blends it with the floor’s own return, and a limit thermostat stops the pump if it fails.',
    'Kolektör suyu döşeme için fazla sıcaktır. Vana bunu devrenin kendi dönüşüyle karıştırır; arızada limit termostat pompayı durdurur.',
  ),
  'manifold:ufh': phrase(
    'Share each flat’s water among its floor loops, with a flowmeter and a valve for each loop.',
    'Dairenin suyunu döşeme devrelerine dağıtır; her devrenin debimetresi ve vanası vardır.',
  ),
  'pump:radiators': phrase(
    'Drives the water through the mains, risers and the hardest radiator. The building’s height adds nothing to its head, since the water comes back down.',
    'Suyu ana hat, kolonlar ve en dirençli radyatör boyunca dolaştırır. Su geri indiği için bina yüksekliği basma yüksekliğine eklenmez.',
  ),
  'mixer:radiators': phrase(
    'Lets the radiators follow the weather while the header stays hotter, as it does for a tank. Radiators on their own need none.',
    'Kolektör, örneğin boyler için sıcak tutulurken radyatörlerin dış havaya göre çalışmasını sağlar. Yalnız radyatör varsa gerekmez.',
  ),
  radiators: phrase(
    'Give the rooms their heat. Each is sized for its room’s loss at the circuit’s temperatures.',
    'Odaları ısıtır. Her biri, devre sıcaklıklarında odasının ısı kaybına göre seçilir.',
  ),
  tank: phrase(
    'Stores tap water at 60 °C for the peak, so that the boilers need not make it all at once. Heating water warms it through a coil.',
    'Pik kullanım için suyu 60 °C’de depolar; böylece kazanların tümünü anında ısıtması gerekmez. Isıtma suyu serpantinden geçer.',
  ),
  'pump:tank': phrase(
    'Sends unmixed header water through the coil whenever the tank calls for heat.',
    'Boyler ısı istediğinde kolektör suyunu karıştırmadan serpantine gönderir.',
  ),
  'pump:recirculation': phrase(
    'Keeps hot water moving past the farthest tap, so that nobody waits for it. It must be made for drinking water.',
    'Sıcak suyu en uzak musluğa kadar dolaştırır; kimse sıcak su beklemez. İçme suyuna uygun tipte olmalıdır.',
  ),
  'expansion:potable': phrase(
    'Takes up the growth of the stored water, which would otherwise drip from the safety valve on every reheat. It must be made for drinking water.',
    'Boylerdeki suyun genleşmesini karşılar; yoksa emniyet ventili her ısınmada damlatır. İçme suyuna uygun tipte olmalıdır.',
  ),
  'safetyValve:tank': phrase(
    'Protects a tank that is heated behind its check valve. Each tank has its own, with nothing closable between them.',
    'Çekvalfin ardında ısınan boyleri korur. Her boylerin kendi ventili olur; araya vana konmaz.',
  ),
};

export const figureNames: Record<FigureCode, Phrase> = {
  power: phrase('Capacity', 'Kapasite'),
  totalPower: phrase('Installed capacity', 'Kurulu kapasite'),
  heat: phrase('Heat', 'Isı gücü'),
  oneOutPower: phrase('With one boiler out', 'Bir kazan devre dışıyken'),
  oneOutShare: phrase('Heating load that this covers', 'Bunun karşıladığı ısıtma yükü'),
  reserve: phrase('Reserve', 'Emniyet payı'),
  coil: phrase('Coil power', 'Serpantin gücü'),
  reheatPower: phrase('Reheat power', 'Boyler ısıtma gücü'),
  supply: phrase('Supply', 'Gidiş'),
  return: phrase('Return', 'Dönüş'),
  header: phrase('Header', 'Kolektör sıcaklığı'),
  primaryIn: phrase('Primary inlet', 'Primer giriş'),
  primaryOut: phrase('Primary outlet', 'Primer çıkış'),
  secondaryIn: phrase('Secondary inlet', 'Sekonder giriş'),
  secondaryOut: phrase('Secondary outlet', 'Sekonder çıkış'),
  lmtd: plantFormulaTitles.lmtd,
  area: plantFormulaTitles.exchangerArea,
  flow: phrase('Flow', 'Debi'),
  head: phrase('Head', 'Basma yüksekliği'),
  primaryFlow: phrase('Primary flow', 'Primer debi'),
  pumpedFlow: phrase('Primary flow with every boiler on', 'Tüm kazanlar çalışırken primer debi'),
  secondaryFlow: phrase('Secondary flow', 'Sekonder debi'),
  hotFlow: phrase('From the header (A)', 'Kolektörden (A)'),
  bypassFlow: phrase('From the return (B)', 'Dönüşten (B)'),
  gasFlow: phrase('Gas flow', 'Gaz debisi'),
  gasMeter: phrase('Meter capacity', 'Sayaç kapasitesi'),
  kvs: phrase('Flow coefficient (Kvs)', 'Debi katsayısı (Kvs)'),
  drop: phrase('Pressure drop', 'Basınç kaybı'),
  volume: phrase('Volume', 'Hacim'),
  totalVolume: phrase('Installed volume', 'Kurulu hacim'),
  systemVolume: phrase('Water volume', 'Sistem su hacmi'),
  precharge: plantFormulaTitles.precharge,
  fill: phrase('Cold fill pressure', 'Soğuk dolum basıncı'),
  highestFill: phrase('Highest cold fill', 'En yüksek dolum basıncı'),
  endPressure: plantFormulaTitles.endPressure,
  setting: phrase('Valve setting', 'Ventil açma basıncı'),
  rating: phrase('Rating that the parts need', 'Gereken basınç sınıfı'),
  coldWater: phrase('Cold-water pressure', 'Soğuk su basıncı'),
  dn: phrase('Connection', 'Bağlantı'),
  bodyBore: plantFormulaTitles.separatorBody,
  manifolds: phrase('Manifolds', 'Kolektör sayısı'),
  loops: phrase('Loops', 'Devre sayısı'),
  radiators: phrase('Radiators', 'Radyatör sayısı'),
  length: phrase('Total length', 'Toplam uzunluk'),
  output: phrase('The most that they can give', 'Verebilecekleri en yüksek güç'),
};

export const regimeNames = {
  regime: phrase('Water', 'Rejim'),
  primary: phrase('Primary', 'Primer'),
  secondary: phrase('Secondary', 'Sekonder'),
};

export const plantStepTitles: Record<PlantStepCode, Phrase> = {
  oneBoilerOut: phrase('Capacity with one boiler out', 'Bir kazan devre dışıyken kapasite'),
  oneOutShare: phrase('Share of the heating load that it covers', 'Karşılanan ısıtma yükü oranı'),
  boilerComponents: phrase(
    'Components: boiler (b), valves (f), exchanger (x)',
    'Ekipman kayıpları: kazan (b), vanalar (f), eşanjör (x)',
  ),
  coilComponents: phrase(
    'Components: coil (w), valves (f), exchanger (x)',
    'Ekipman kayıpları: serpantin (w), vanalar (f), eşanjör (x)',
  ),
  recirculationValves: phrase('Drop in its valves', 'Vanalardaki basınç kaybı'),
  circuitHeat: phrase('Heat, added up over the rooms', 'Odaların toplam ısı gücü'),
  circuitFlow: phrase('Flow, added up over the rooms', 'Odaların toplam debisi'),
  plantRoomDrop: phrase(
    'Drop in the plant room: valves (f), exchanger (x), mixing valve (m)',
    'Kazan dairesindeki kayıp: vanalar (f), eşanjör (x), üç yollu vana (m)',
  ),
  circuitHead: phrase('Head', 'Basma yüksekliği'),
  primaryFlow: phrase('Flow on the boilers’ side', 'Primer debi'),
  secondaryFlow: phrase(
    'Flow on the building’s side: floor (f), radiators (r), tank (w)',
    'Sekonder debi: yerden ısıtma (f), radyatör (r), boyler (w)',
  ),
  flowAtDuty: phrase('That flow at the full duty', 'Bu debinin tam yükteki karşılığı'),
  secondaryReturn: phrase('The building’s return', 'Tesisat dönüş sıcaklığı'),
  separatorFlow: phrase('The larger of the two flows', 'İki debiden büyük olanı'),
  exchangerDuty: phrase('Duty: floor (f), radiators (r), tank (w)', 'Yük: yerden ısıtma (f), radyatör (r), boyler (w)'),
  exchangerWithMargin: phrase('Duty with 10 % in reserve', '%10 emniyet paylı yük'),
  pipeWater: phrase('Water in the pipes, Vp', 'Borulardaki su, Vp'),
  loopWater: phrase('Water in the floor loops, Vf', 'Döşeme devrelerindeki su, Vf'),
  radiatorWater: phrase('Water in the radiators, Vr', 'Radyatörlerdeki su, Vr'),
  boilerWater: phrase('Water on the boilers’ side, Vb', 'Kazan tarafındaki su, Vb'),
  headerWater: phrase('Water in the building’s headers, Vh', 'Tesisat kolektörlerindeki su, Vh'),
  coilWater: phrase('Water in the tank coils, Vc', 'Serpantinlerdeki su, Vc'),
  extraWater: phrase('Further water, Vx', 'Ek su hacmi, Vx'),
  systemVolume: phrase('System water volume', 'Sistem su hacmi'),
  hottestWater: phrase('Highest water temperature', 'En yüksek su sıcaklığı'),
  chosenVessel: phrase(
    'Installed volume; the suggestion leaves room to set the fill pressure',
    'Seçilen hacim; öneri, dolum basıncına ayar payı bırakır',
  ),
  chosenTapVessel: phrase('Installed volume', 'Seçilen hacim'),
  chosenSetting: phrase('Valve setting', 'Seçilen ventil açma basıncı'),
  chosenKvs: phrase('Kvs of the valve', 'Seçilen vananın Kvs değeri'),
  lowestPressure: phrase('Pressure that the lowest parts must stand', 'En alttaki parçaların dayanacağı basınç'),
  coldWaterPressure: phrase('Cold-water pressure at the tank', 'Boylerdeki soğuk su basıncı'),
};
