import { designOf } from '@/core/design/design';
import { FIRM } from '@/core/firm';
import { EMPTY_BOOK } from '@/core/purchasing/book';
import { sceneOf } from '@/documents/diagram/scene';
import { writeDocument } from '@/documents/writeDocument';
import { describeCalculation, stalenessText } from '@/i18n/calculation';
import { createLocale } from '@/i18n/locale';

const BORROWED = {
  diagram: async () => ({ sceneOf }),
  calculators: async () => ({ describeCalculation, stalenessText }),
};

/** In English with the usual units, unless told otherwise. */
export function jobOf(project, { language = 'en', units = undefined, ...changes } = {}) {
  return {
    project,
    design: designOf(project),
    locale: createLocale(language, units),
    firm: FIRM.initial,
    book: EMPTY_BOOK,
    currency: 'TRY',
    issuedAt: '2027-01-06T12:00:00.000Z',
    leftOut: [],
    ...changes,
  };
}

export function documentOf(kind, project, { progress = undefined, ...options } = {}) {
  return writeDocument(kind, jobOf(project, options), BORROWED, progress);
}
