import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import {
  BASIS_RULES,
  isListed,
  MAX_LISTED_SIZES,
  withoutSize,
  withSizes,
  type Basis,
  type SizeList,
} from '@/core/project/basis';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { useIsLinkTarget } from '@/features/shared/fieldLinks';
import { NumberInput } from '@/features/shared/NumberInput';
import { entryProblem, readField } from '@/i18n/numberEntry';
import { settingsText } from '@/i18n/text/settings';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/choices';
import { Column, Inset, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { FieldError } from '@/ui/TextField';

const WORDS = {
  boilerSizesKw: { title: settingsText.boilerSizes, field: settingsText.newBoilerSize },
  tankSizesL: { title: settingsText.tankSizes, field: settingsText.newTankSize },
};

export interface SizeListEditorProps {
  list: SizeList;
  basis: Basis;
  onChange: (basis: Basis) => void;
}

export function SizeListEditor({ list, basis, onChange }: SizeListEditorProps): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const [triedLast, setTriedLast] = useState(false);
  const sizes = basis[list];
  const rule = BASIS_RULES[list];

  const add = (): void => {
    const entry = readField(text, rule, locale);
    if (entry.kind !== 'value') return setRefusal(entryProblem(entry, rule, locale));
    if (isListed(sizes, entry.value)) return setRefusal(t(settingsText.alreadyListed));
    if (sizes.length >= MAX_LISTED_SIZES) return setRefusal(t(settingsText.listFull, { max: MAX_LISTED_SIZES }));
    onChange(withSizes(basis, list, [entry.value]));
    setText('');
    setTriedLast(false);
  };
  const remove = (size: number): void =>
    sizes.length > 1 ? onChange(withoutSize(basis, list, size)) : setTriedLast(true);

  return (
    <Section title={t(WORDS[list].title)} testID={list}>
      <Inset>
        <Row flexWrap="wrap">
          {sizes.map((size) => (
            <Chip
              key={size}
              label={quantity(q(size, rule.unit))}
              action={t(settingsText.removeSize, { size: q(size, rule.unit) })}
              icon={X}
              onPress={() => remove(size)}
            />
          ))}
        </Row>
        {triedLast && sizes.length === 1 && <FieldError message={t(settingsText.lastSize)} />}
      </Inset>
      <Column>
        <NumberInput
          label={t(WORDS[list].field)}
          rule={rule}
          text={text}
          onText={(typed) => {
            setText(typed);
            setRefusal(null);
          }}
          onSubmit={add}
          error={refusal}
          autoFocus={useIsLinkTarget(list)}
        />
        <Inset paddingTop={0}>
          <Button icon={Plus} label={t(settingsText.addSize)} onPress={add} />
        </Inset>
      </Column>
    </Section>
  );
}
