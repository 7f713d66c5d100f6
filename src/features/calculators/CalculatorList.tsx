import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Heater from 'lucide-react-native/icons/heater';
import Merge from 'lucide-react-native/icons/merge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo } from 'react';

import { CALCULATOR_FAMILIES, type CalculatorFamily } from '@/core/calculators/registry';
import { memoByIdentity } from '@/core/memo';
import type { CalculatorId } from '@/core/project/calculations';
import { foldText, searchFor } from '@/core/search';
import { useLocale } from '@/features/shared/contexts';
import { CALCULATOR_TEXTS, familyNames } from '@/i18n/text/calculators/catalogue';
import type { CalculatorText } from '@/i18n/text/calculators/types';
import { commonText } from '@/i18n/text/common';
import type { Glyph } from '@/ui/Icon';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export const CALCULATOR_ICONS: Record<CalculatorId, Glyph> = {
  pump: RefreshCw,
  pipe: Ruler,
  valve: SlidersVertical,
  mixing: Merge,
  cascade: Flame,
  expansion: Gauge,
  plateHx: Columns3,
  separator: Cylinder,
  gas: Fuel,
  ufh: Route,
  floorOutput: Thermometer,
  radiator: Heater,
  fancoil: Fan,
  uValue: BrickWall,
  tank: ShowerHead,
  booster: ArrowUpFromLine,
  coldWater: Droplets,
  converter: ArrowLeftRight,
};

/** Both languages, since the trade mixes them. */
const searchTextOf = memoByIdentity(({ title, summary, keywords }: CalculatorText) =>
  foldText([title.en, title.tr, summary.en, summary.tr, keywords].join(' ')),
);

export interface CalculatorListProps {
  query?: string;
  selected?: CalculatorId;
  onOpen: (id: CalculatorId) => void;
}

export const CalculatorList = memo(function CalculatorList({ query = '', selected, onOpen }: CalculatorListProps) {
  const { t } = useLocale();
  const matches = searchFor(query);
  const families = (Object.entries(CALCULATOR_FAMILIES) as [CalculatorFamily, CalculatorId[]][])
    .map(([family, ids]) => ({ family, ids: ids.filter((id) => matches(searchTextOf(CALCULATOR_TEXTS[id]))) }))
    .filter(({ ids }) => ids.length > 0);
  if (families.length === 0) return <Text colour="muted">{t(commonText.noMatches)}</Text>;
  return families.map(({ family, ids }) => (
    <Section key={family} title={t(familyNames[family])}>
      {ids.map((id) => (
        <ListRow
          key={id}
          testID="calculator-row"
          icon={CALCULATOR_ICONS[id]}
          title={t(CALCULATOR_TEXTS[id].title)}
          subtitle={t(CALCULATOR_TEXTS[id].summary)}
          selected={id === selected}
          onPress={() => onOpen(id)}
        />
      ))}
    </Section>
  ));
});
