import type { NetworkStepCode } from '@/core/design/network/criticalPath';
import type { NetworkCureCode, NetworkFindingCode } from '@/core/design/network/types';
import { phrase, type Phrase, type PhraseTable } from '@/i18n/phrase';

export const networkFindingText: PhraseTable<NetworkFindingCode> = {
  trunkBeyondSeries: phrase(
    'A main or riser carries {flow}, but the largest pipe of its series, {size}, takes {capacity} within the limits. Divide the flow, widen the temperature drop or split the plant.',
    'Ana hat ya da kolon {flow} taşıyor; serinin en büyük borusu ({size}) sınırlar içinde {capacity} taşıyabilir. Debiyi bölün, sıcaklık farkını artırın ya da tesisi ayırın.',
  ),
  flatPipeBeyondSeries: phrase(
    'A pipe inside a flat carries {flow}, but the largest of its series, {size}, takes {capacity} within the limits.',
    'Daire içindeki bir boru {flow} taşıyor; serinin en büyük borusu ({size}) sınırlar içinde {capacity} taşıyabilir.',
  ),
  typedPipesTooSmall: phrase(
    '{count} pipe sizes that you chose are over the limits. The worst, {size}, carries {flow} at {velocity} and is good for {capacity}.',
    'Elle seçilen {count} boru çapı sınırları aşıyor. En çok zorlanan boru ({size}) {velocity} hızla {flow} taşıyor; sınırı {capacity}.',
    'A pipe size that you chose is over the limits: {size} carries {flow} at {velocity} and is good for {capacity}.',
  ),
  highDrop: phrase(
    'The critical path loses {drop}, more than the {limit} that heating circuits are usually kept under. Use larger pipes or shorter loops, or divide the building into zones.',
    'Kritik devrenin basınç kaybı {drop}; ısıtma devrelerinde olağan sınır {limit}. Boruları büyütün, devreleri kısaltın ya da binayı zonlara ayırın.',
  ),
  valvesThrottleHard: phrase(
    'The balancing valve of the easiest flat has to take {drop}. Above about {limit} a plain valve can be noisy: consider differential pressure controllers.',
    'En avantajlı dairenin balans vanası {drop} düşürmek zorunda. Yaklaşık {limit} üzerinde statik vana ses yapabilir; fark basınç kontrol vanası düşünün.',
  ),
  presetsTooFine: phrase(
    'The smallest radiators need a preset as low as Kv {kv}. Few valves go below about {limit}: use the lowest step there and let the thermostatic head do the rest.',
    'En küçük radyatörlerde ön ayar Kv {kv} değerine kadar iniyor. Çoğu vana yaklaşık {limit} altına inmez; bunlarda en düşük kademeyi kullanın, gerisini termostatik başlık ayarlar.',
  ),
  pprTooHot: phrase(
    'The supply is {supply}, and PPR pipe ages quickly above about {limit}. Check the maker’s rating or use steel.',
    'Gidiş suyu {supply}; PPR boru yaklaşık {limit} üzerinde hızla yaşlanır. Üreticinin sınırını kontrol edin ya da çelik boru kullanın.',
  ),
};

export const networkCureText: PhraseTable<NetworkCureCode> = {
  setMains: phrase('Use {mains} mains', '{mains} ana hat kullan'),
  setRisersAndMains: phrase('Use {risers} risers on {mains} mains', '{mains} ana hat ve {risers} kolon kullan'),
  useSteel: phrase('Use steel pipe', 'Çelik boru kullan'),
  resetSizes: phrase('Use the calculated sizes', 'Hesaplanan çapları kullan'),
  lowerGradient: phrase('Size mains and risers for {gradient}', 'Ana hat ve kolonları {gradient} ile çaplandır'),
};

export const networkStepTitles: Record<NetworkStepCode, Phrase> = {
  mains: phrase('Main', 'Ana hat'),
  riser: phrase('Riser', 'Kolon'),
  flatPipes: phrase('Branch to the manifold', 'Kolektöre kadar branşman'),
  heatMeter: phrase('Heat meter', 'Kalorimetre'),
  flatValve: phrase('Flat’s balancing valve', 'Daire balans vanası'),
  terminal: phrase('Loop or radiator', 'Devre ya da radyatör'),
  terminalValve: phrase('Its valve', 'Devre ya da radyatör vanası'),
  criticalPath: phrase('Critical path, out and back', 'Kritik devre, gidiş ve dönüş'),
  dropToFlat: phrase('Main and riser up to this flat', 'Bu daireye kadar ana hat ve kolon'),
  dropInFlat: phrase('Worst path inside the flat', 'Daire içindeki en zorlu yol'),
  flatValveDrop: phrase('Left for the balancing valve', 'Balans vanasına kalan basınç'),
};
