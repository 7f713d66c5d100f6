import { useState, type ReactElement, type ReactNode } from 'react';

import type { Solution } from '@/core/design/network/circuit';
import { flatValveSteps } from '@/core/design/network/criticalPath';
import { flatBalance, teeOf, type FlatBalance, type Segment, type TerminalBalance } from '@/core/design/network/detail';
import { isOverLimits } from '@/core/design/network/runs';
import { kvStep } from '@/core/formulas/valve';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { Working } from '@/features/shared/Working';
import { floorName, unitName } from '@/i18n/names';
import { flowmeterSetting, kvText, pipedManifoldName, terminalName } from '@/i18n/network';
import { dotted } from '@/i18n/strings';
import { networkCircuitNames, networkText, segmentText } from '@/i18n/text/network';
import { networkStepTitles } from '@/i18n/text/networkDesign';
import { pipeStepTitles } from '@/i18n/text/pipes';
import { describeSteps } from '@/i18n/working';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow, ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

import { SegmentRow } from './SegmentRow';
import { SegmentSheet } from './SegmentSheet';

interface PartProps {
  solution: Solution;
  balance: FlatBalance;
  onSegment: (segment: Segment) => void;
}

function FlatEntry({ solution, balance: { flat, branch, valve }, onSegment }: PartProps): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const titles = { ...networkStepTitles, ...pipeStepTitles };
  return (
    <Section>
      {valve && (
        <ValueRow
          testID="flat-valve"
          label={t(networkText.flatValve)}
          note={`DN${branch.size.dn} · ${quantity(q(branch.flowM3h * 1000, 'Lh'))} · ${quantity(q(valve.dropKpa, 'kPa'))}`}
          value={kvText(valve.kv, locale)}
        />
      )}
      <SegmentRow solution={solution} segment={branch} onPress={onSegment} />
      {valve && (
        <Working
          steps={() => {
            const kv = kvStep(branch.flowM3h, valve.dropKpa, branch.sizer.fluid.densityKgM3);
            return describeSteps([...flatValveSteps(solution, flat, valve), kv], titles, locale);
          }}
        />
      )}
    </Section>
  );
}

/** A loop is set on its flowmeter, which is marked in L/min; a radiator on its valve's Kv. */
function TerminalRow({ solution, balance, onSegment, item }: PartProps & { item: TerminalBalance }): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const { terminal, lead, valve, critical } = item;
  const facts = [
    lead ? `${lead.size.label} · ${quantity(q(terminal.flowLh, 'Lh'))}` : kvText(valve.kv, locale),
    t(networkText.valveTakes, { drop: q(valve.dropKpa, 'kPa') }),
    critical && t(networkText.critical),
    lead && isOverLimits(lead) && t(networkText.overLimits),
  ];
  return (
    <ListRow
      title={terminalName(solution, balance.flat, terminal, locale)}
      subtitle={dotted(...facts)}
      value={lead ? kvText(valve.kv, locale) : flowmeterSetting(terminal.flowLh, locale)}
      onPress={lead ? () => onSegment(lead) : undefined}
    />
  );
}

export interface FlatSettingsProps {
  solution: Solution;
  flat: number;
  header?: ReactNode;
}

/** All that a fitter sets in one flat. It fills a screen or a sheet that does not scroll. */
export function FlatSettings({ solution, flat, header }: FlatSettingsProps): ReactElement | null {
  const locale = useLocale();
  const [segment, setSegment] = useState<Segment | null>(null);
  const balance = flatBalance(solution, flat);
  if (!balance) return null;
  const part = { solution, balance, onSegment: setSegment };
  const settings = locale.t(solution.key === 'ufh' ? networkText.loopSettings : networkText.radiatorSettings);
  return (
    <>
      <List
        separate
        items={balance.manifolds}
        keyOf={({ manifold }) => manifold.id}
        header={
          <Column gap="$l" paddingBottom="$s">
            {header}
            <FlatEntry {...part} />
          </Column>
        }
        row={({ manifold, feed, terminals }) => (
          <Section
            title={balance.manifolds.length > 1 ? `${settings}: ${pipedManifoldName(manifold, locale)}` : settings}
          >
            {feed && <SegmentRow solution={solution} segment={feed} onPress={setSegment} />}
            {terminals.map((item) => (
              <TerminalRow key={item.linkId} {...part} item={item} />
            ))}
          </Section>
        )}
      />
      {segment && <SegmentSheet solution={solution} opened={segment} onClose={() => setSegment(null)} />}
    </>
  );
}

export function FlatSheet({ onClose, ...props }: FlatSettingsProps & { onClose: () => void }): ReactElement | null {
  const locale = useLocale();
  const { solution, flat } = props;
  const unit = solution.apartments[flat];
  if (!unit) return null;
  const place = [
    floorName(unit.floor, locale),
    locale.t(segmentText.riser, { number: teeOf(solution, flat).riser + 1 }),
    locale.t(networkCircuitNames[solution.key]),
  ];
  return (
    <Sheet title={unitName(unit, locale)} subtitle={dotted(...place)} scroll={false} onClose={onClose}>
      <FlatSettings {...props} />
    </Sheet>
  );
}
