import { createLocale } from '@/i18n/locale';
import { numbersOf } from '@/i18n/working';

const english = createLocale('en');

/** Works out a step's printed line as a reader with a pocket calculator would. */
function evaluatePrinted(printed) {
  const source = printed
    .replaceAll(',', '')
    .replaceAll(';', ',')
    .replaceAll('×', '*')
    .replaceAll('−', '-')
    .replaceAll('^', '**')
    .replaceAll('²', '**2')
    .replaceAll('√', 'sqrt')
    .replaceAll('π', 'PI')
    .replace(/\bln\(/g, 'log(');
  return new Function(`const { sqrt, log, log10, exp, min, max, ceil, floor, abs, PI } = Math; return ${source};`)();
}

/** Holds each printed line to its result. The printed numbers have six digits, hence the tolerance. */
export function expectStepsToHold(steps, relativeTolerance = 1e-3) {
  for (const step of steps.filter(({ formula }) => formula !== null)) {
    const printed = numbersOf(step, english);
    const error = Math.abs(evaluatePrinted(printed) - step.result.value);
    if (!(error <= relativeTolerance * Math.abs(step.result.value) + 1e-9)) {
      throw new Error(`${step.code}: ${printed} is not ${step.result.value}`);
    }
  }
}
