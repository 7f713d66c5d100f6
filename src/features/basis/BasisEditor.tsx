import type { ReactElement } from 'react';

import { ZONES } from '@/core/data/places';
import {
  BASIS_RULES,
  basisKey,
  DEFAULT_BASIS,
  factorWm2,
  INSULATION_LEVELS,
  withFactor,
  type Basis,
} from '@/core/project/basis';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { buildingText, insulationText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { settingsText } from '@/i18n/text/settings';
import type { EditOptions } from '@/state/openProject';
import { Button } from '@/ui/Button';
import { Disclosure, Section } from '@/ui/Section';

import { SizeListEditor } from './SizeListEditor';

export interface BasisEditorProps {
  basis: Basis;
  onChange: (basis: Basis, options?: EditOptions) => void;
}

/** The capacity lists and the factor table, of Settings or of one project. */
export function BasisEditor({ basis, onChange }: BasisEditorProps): ReactElement {
  const { t, parts } = useLocale();
  return (
    <>
      <SizeListEditor list="boilerSizesKw" basis={basis} onChange={onChange} />
      <SizeListEditor list="tankSizesL" basis={basis} onChange={onChange} />
      <Section title={t(editorText.factorTable, { unit: parts(q(1, 'Wm2')).unit })} footnote={t(editorText.factorNote)}>
        {INSULATION_LEVELS.map((level) => (
          <Disclosure
            key={level}
            title={t(insulationText[level])}
            subtitle={basis.factorsWm2[level].map((factor) => parts(q(factor, 'Wm2')).number).join(' / ')}
          >
            {ZONES.map((zone) => {
              const assumed = factorWm2(DEFAULT_BASIS, level, zone);
              const factor = factorWm2(basis, level, zone);
              return (
                <NumberField
                  key={zone}
                  label={t(buildingText.zone, { zone })}
                  rule={BASIS_RULES.factorWm2}
                  fallback={{ kind: 'assumed', value: assumed }}
                  value={factor === assumed ? null : factor}
                  onChange={(value, options) => onChange(withFactor(basis, level, zone, value ?? assumed), options)}
                />
              );
            })}
          </Disclosure>
        ))}
      </Section>
      {basisKey(basis) !== basisKey(DEFAULT_BASIS) && (
        <Button label={t(settingsText.restoreDefaults)} onPress={() => onChange(DEFAULT_BASIS)} />
      )}
    </>
  );
}
