import type { PipeSeriesId } from '@/core/data/pipes';
import type { Fluid } from '@/core/formulas/fluid';
import type { FrictionStepCode } from '@/core/formulas/friction';
import type { ValveStepCode } from '@/core/formulas/valve';
import { phrase, type Phrase } from '@/i18n/phrase';

export const pipeSeriesNames: Record<PipeSeriesId, Phrase> = {
  steel: phrase('Steel', 'Çelik'),
  ppr: phrase('PPR', 'PPR'),
  multilayer: phrase('PE-X multilayer', 'PE-X çok katmanlı'),
  copper: phrase('Copper', 'Bakır'),
};

export const fluidNames: Record<Fluid['kind'], Phrase> = {
  water: phrase('Water', 'Su'),
  ethylene: phrase('Ethylene glycol', 'Etilen glikol'),
  propylene: phrase('Propylene glycol', 'Propilen glikol'),
};

export const pipeStepTitles: Record<FrictionStepCode | 'pipeDrop' | ValveStepCode, Phrase> = {
  pipeVelocity: phrase('Velocity', 'Su hızı'),
  reynolds: phrase('Reynolds number', 'Reynolds sayısı'),
  laminarFactor: phrase('Friction factor, laminar flow', 'Sürtünme katsayısı, laminer akış'),
  transitionalFactor: phrase(
    'Friction factor, blended between laminar and turbulent flow',
    'Sürtünme katsayısı, laminer ile türbülanslı akış arasındaki geçiş bölgesi',
  ),
  turbulentFactor: phrase('Friction factor (Colebrook, by iteration)', 'Sürtünme katsayısı (Colebrook, iterasyonla)'),
  pipeGradient: phrase('Friction rate (Darcy–Weisbach)', 'Birim basınç kaybı (Darcy–Weisbach)'),
  pipeDrop: phrase('Pressure drop with fittings', 'Özel dirençlerle birlikte basınç kaybı'),
  valveKv: phrase('Kv value', 'Kv değeri'),
  valveDrop: phrase('Pressure drop across the valve', 'Vanadaki basınç kaybı'),
  valveAuthority: phrase('Valve authority', 'Vana otoritesi'),
};
