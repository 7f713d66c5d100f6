import type { ExchangerFault } from '@/core/formulas/exchanger';
import type { FluidProblem } from '@/core/formulas/fluid';

/** Why a calculator gives no number. */
export type RefusalCode =
  | ExchangerFault
  | FluidProblem
  | 'notAllowed'
  | 'unreadable'
  | 'pressureInvalid'
  | 'pressureBeyondValves'
  | 'noExpansion'
  | 'supplyFillsLoop'
  | 'returnAboveSupply'
  | 'returnNotAboveRoom'
  | 'noTemperatureDrop'
  | 'wallFillsPipe'
  | 'roughnessFillsPipe'
  | 'floorBeyondMethod'
  | 'storeNotAboveCold'
  | 'useNotBetween'
  | 'headerBelowSupply'
  | 'noFixtures'
  | 'belowAbsoluteZero';

/** What the user should know about a number that is given. */
export type FlagCode =
  | 'unusual'
  | 'pumpTooWeak'
  | 'tooFast'
  | 'tooSteep'
  | 'beyondSeries'
  | 'transitional'
  | 'mainsSuffice'
  | 'needsZoning'
  | 'beyondDin'
  | 'narrowWindow'
  | 'lowPrecharge'
  | 'valveTooClose'
  | 'vesselTooSmall'
  | 'sizeRaised'
  | 'fillTooTight'
  | 'loopDropHigh'
  | 'loopSlow'
  | 'floorShort'
  | 'floorBeyondLimit'
  | 'floorTooWarm'
  | 'floorNotChecked'
  | 'thinScreed'
  | 'tankShort'
  | 'reheatSlow'
  | 'noWaterFlow'
  | 'closeApproach'
  | 'boilersShort'
  | 'lowReserve'
  | 'manyBoilers'
  | 'fewerBoilersCover'
  | 'lowAuthority'
  | 'valveTooSmall'
  | 'supplyDiluted'
  | 'returnWarmed'
  | 'aboveTarget'
  | 'regulationDecides';
