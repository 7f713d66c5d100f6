import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Solution } from '@/core/design/network/circuit';
import type { Segment } from '@/core/design/network/detail';
import { isOverLimits } from '@/core/design/network/runs';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { segmentName } from '@/i18n/network';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { networkText } from '@/i18n/text/network';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Badge, TONES } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { Text } from '@/ui/Text';

/** Says that a size is the user's, or too small; nothing for a calculated one that holds. */
export function SegmentMark({ segment }: { segment: Segment }): ReactElement | null {
  const { t } = useLocale();
  if (isOverLimits(segment)) return <Badge tone="warning" label={t(networkText.overLimits)} />;
  if (!segment.typed) return null;
  return (
    <Row gap="$xs">
      <Icon glyph={Pencil} colour="accent" size={13} />
      <Text kind="label" colour="accent">
        {t(commonText.typed)}
      </Text>
    </Row>
  );
}

export interface SegmentRowProps {
  solution: Solution;
  segment: Segment;
  onPress: (segment: Segment) => void;
}

export function SegmentRow({ solution, segment, onPress }: SegmentRowProps): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const over = isOverLimits(segment);
  const facts = [
    segment.size.label,
    quantity(q(segment.lengthM, 'm')),
    quantity(q(segment.flowM3h, 'm3h')),
    segment.typed && t(commonText.typed),
    over && t(networkText.overLimits),
  ];
  return (
    <ListRow
      title={segmentName(solution, segment, locale)}
      subtitle={dotted(...facts)}
      value={quantity(q(segment.dropKpa, 'kPa'))}
      icon={over ? TONES.warning.glyph : undefined}
      colour={over ? 'warning' : segment.typed ? 'accent' : undefined}
      onPress={() => onPress(segment)}
    />
  );
}
