import { phrase } from '@/i18n/phrase';

export const pictureText = {
  systemCurve: phrase('System curve', 'Sistem eğrisi'),
  pumpCurve: phrase('Pump curve', 'Pompa eğrisi'),
  duty: phrase('Duty point: {flow} at {head}', 'Tasarım noktası: {flow}, {head}'),
  operating: phrase('With this pump: {flow} at {head}', 'Bu pompayla: {flow}, {head}'),

  pressureWindow: phrase('Pressure window', 'Basınç aralığı'),
  belowFill: phrase('From the pre-charge: too little water', 'Ön gaz basıncından itibaren: su yetersiz'),
  fill: phrase('Fill it cold to here', 'Soğuk dolum aralığı'),
  warming: phrase('Rises as it warms', 'Isındıkça yükselir'),
  nearValve: phrase('Margin until the valve opens', 'Ventil açılana kadarki pay'),

  temperatureProfile: phrase('Temperature profile', 'Sıcaklık profili'),
  hotSide: phrase('Hot side: {from} in, {to} out', 'Primer: giriş {from}, çıkış {to}'),
  coldSide: phrase('Cold side: {from} in, {to} out', 'Sekonder: giriş {from}, çıkış {to}'),
  alongArea: phrase('% of the area', 'Yüzey (%)'),

  bars: phrase('Side by side', 'Karşılaştırma'),
};
