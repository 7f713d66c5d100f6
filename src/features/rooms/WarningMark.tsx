import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/features/shared/contexts';
import { statusText } from '@/i18n/text/common';
import { Icon } from '@/ui/Icon';
import { TONES } from '@/ui/Notice';

/** At the end of a row that has no room for a badge. */
export function WarningMark(): ReactElement {
  return (
    <View role="img" aria-label={useLocale().t(statusText.warning)}>
      <Icon glyph={TONES.warning.glyph} colour="warning" />
    </View>
  );
}
