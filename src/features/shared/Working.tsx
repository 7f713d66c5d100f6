import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement, ReactNode } from 'react';

import { commonText } from '@/i18n/text/common';
import type { WorkedStep } from '@/i18n/working';
import { Inset } from '@/ui/layout';
import { Disclosure } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { useLocale } from './contexts';

function WorkedSteps({ steps }: { steps: () => WorkedStep[] }): ReactElement {
  return (
    <Inset gap="$l">
      {steps().map(({ title, formula, numbers, terms, result }, index) => (
        <Inset key={index} testID="worked-step" paddingVertical={0} paddingHorizontal={0} gap={2}>
          <Text kind="label">{`${index + 1}. ${title}`}</Text>
          {!!formula && <Text colour="muted">{formula}</Text>}
          <Text>
            {numbers && `${numbers} = `}
            <Text kind="figure" colour="accent">
              {result}
            </Text>
          </Text>
          {!!terms && <Text kind="caption">{terms}</Text>}
        </Inset>
      ))}
    </Inset>
  );
}

/** "How was this calculated?" as a row of a section. The steps are built only once it is opened. */
export function Working({ steps, children }: { steps: () => WorkedStep[]; children?: ReactNode }): ReactElement {
  const { t } = useLocale();
  return (
    <Disclosure icon={Sigma} title={t(commonText.howCalculated)}>
      <WorkedSteps steps={steps} />
      {children}
    </Disclosure>
  );
}
