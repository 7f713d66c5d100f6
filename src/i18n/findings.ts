import type { DesignFinding, DesignMissing } from '@/core/design/design';

import type { Locale } from './locale';
import type { PhraseTable } from './phrase';
import { draftCureText, draftFindingText, draftMissingText } from './text/draftDesign';
import { emitterCureText, emitterFindingText } from './text/emitterFindings';
import { networkCureText, networkFindingText } from './text/networkDesign';
import { plantCureText, plantFindingText, plantMissingText } from './text/plantFindings';

type DesignCure = DesignFinding['cures'][number];

const FINDINGS: PhraseTable<DesignFinding['code']> = {
  ...draftFindingText,
  ...emitterFindingText,
  ...networkFindingText,
  ...plantFindingText,
};
const CURES: PhraseTable<DesignCure['code']> = {
  ...draftCureText,
  ...emitterCureText,
  ...networkCureText,
  ...plantCureText,
};
const MISSING: PhraseTable<DesignMissing['code']> = { ...draftMissingText, ...plantMissingText };

export function findingText({ code, params }: DesignFinding, { t }: Locale): string {
  return t(FINDINGS[code], params);
}

export function cureText({ code, params }: DesignCure, { t }: Locale): string {
  return t(CURES[code], params);
}

export function missingText({ code, params }: DesignMissing, { t }: Locale): string {
  return t(MISSING[code], params);
}
