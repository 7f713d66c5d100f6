import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { disclaimerParagraphs } from '@/i18n/text/settings';
import { Inset } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function Disclaimer(): ReactElement {
  const { t } = useLocale();
  return (
    <Section>
      <Inset>
        <Text kind="strong">{t(commonText.disclaimer)}</Text>
        {disclaimerParagraphs.map((paragraph) => (
          <Text key={paragraph.en}>{t(paragraph)}</Text>
        ))}
      </Inset>
    </Section>
  );
}
