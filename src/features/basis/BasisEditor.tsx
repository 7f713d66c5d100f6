import { useState, type ReactElement } from 'react';

import { ZONES, type Zone } from '@/core/data/places';
import {
  BASIS_RULES,
  basisKey,
  DEFAULT_BASIS,
  factorWm2,
  INSULATION_LEVELS,
  withFactor,
  type Basis,
  type Insulation,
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

function FactorField({
  level,
  zone,
  basis,
  onChange,
}: BasisEditorProps & { level: Insulation; zone: Zone }): ReactElement {
  const assumed = factorWm2(DEFAULT_BASIS, level, zone);
  const factor = factorWm2(basis, level, zone);
  // The table stores a typed 70 like an assumed one, but the field must keep it: it may be on its way to 70.5.
  const [typedAssumed, setTypedAssumed] = useState(false);
  return (
    <NumberField
      label={useLocale().t(buildingText.zone, { zone })}
      rule={BASIS_RULES.factorWm2}
      fallback={{ kind: 'assumed', value: assumed }}
      value={factor === assumed && !typedAssumed ? null : factor}
      onChange={(value, options) => {
        setTypedAssumed(value === assumed);
        onChange(withFactor(basis, level, zone, value ?? assumed), options);
      }}
    />
  );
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
            {ZONES.map((zone) => (
              <FactorField key={zone} level={level} zone={zone} basis={basis} onChange={onChange} />
            ))}
          </Disclosure>
        ))}
      </Section>
      {basisKey(basis) !== basisKey(DEFAULT_BASIS) && (
        <Button label={t(settingsText.restoreDefaults)} onPress={() => onChange(DEFAULT_BASIS)} />
      )}
    </>
  );
}
