import { designOf } from '@/core/design/design';
import { FIRM } from '@/core/firm';
import { EMPTY_BOOK } from '@/core/purchasing/book';
import { sceneOf } from '@/documents/diagram/scene';
import { writeSvg } from '@/documents/svg/writeSvg';
import { writeDocument } from '@/documents/writeDocument';
import { describeCalculation, stalenessText } from '@/i18n/calculation';
import { createLocale } from '@/i18n/locale';

const BORROWED = {
  diagram: async () => ({ sceneOf, writeSvg }),
  calculators: async () => ({ describeCalculation, stalenessText }),
};

/** One document of a project. In English with the usual units, unless told otherwise. */
export function documentOf(
  kind,
  project,
  { language = 'en', units = undefined, progress = undefined, ...changes } = {},
) {
  const job = {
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
  return writeDocument(kind, job, BORROWED, progress);
}
