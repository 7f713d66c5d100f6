import { useMemo, useState, type ReactElement } from 'react';

import { flatValve } from '@/core/design/network/detail';
import { foldText, searchFor } from '@/core/search';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { floorName, unitName } from '@/i18n/names';
import { kvText } from '@/i18n/network';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { networkText } from '@/i18n/text/network';
import { Column, Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/rows';
import { SectionTitle } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextField';

import type { CircuitViewProps } from './circuitView';
import { FlatSettings } from './FlatSettings';

const SEARCH_FROM_FLATS = 30;

function FlatValves({ circuit, header, onFlat }: CircuitViewProps): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const { solution } = circuit;
  const [query, setQuery] = useState('');
  const shown = useMemo(() => {
    const matches = searchFor(query);
    const wanted = (flat: number): boolean => !query || matches(foldText(unitName(solution.apartments[flat]!, locale)));
    return [...solution.flats.keys()].filter((flat) => solution.flats[flat] && wanted(flat));
  }, [solution, query, locale]);

  const row = (flat: number): ReactElement => {
    const unit = solution.apartments[flat]!;
    const valve = flatValve(solution, flat)!;
    const facts = [
      floorName(unit.floor, locale),
      quantity(q(solution.flats[flat]!.flowM3h * 1000, 'Lh')),
      quantity(q(valve.dropKpa, 'kPa')),
      flat === circuit.criticalFlat && t(networkText.critical),
    ];
    return (
      <ListRow
        title={unitName(unit, locale)}
        subtitle={dotted(...facts)}
        value={kvText(valve.kv, locale)}
        onPress={() => onFlat(flat)}
      />
    );
  };
  return (
    <List
      items={shown}
      keyOf={(flat) => solution.apartments[flat]!.id}
      row={row}
      empty={
        <Inset>
          <Text colour="muted">{t(commonText.noMatches)}</Text>
        </Inset>
      }
      header={
        <>
          {header}
          <Column gap="$s">
            <SectionTitle title={t(networkText.flatValves)} />
            <Column paddingHorizontal="$xs">
              <Text kind="caption">{t(networkText.flatValvesNote)}</Text>
            </Column>
            {circuit.flatCount >= SEARCH_FROM_FLATS && (
              <SearchField label={t(networkText.findFlat)} value={query} onChangeText={setQuery} />
            )}
          </Column>
        </>
      }
    />
  );
}

/** A block's flat valves; a house has none, so its loops or radiators stand here instead. */
export function BalancingView(props: CircuitViewProps): ReactElement {
  const { circuit, header } = props;
  if (circuit.solution.flatValveKv) return <FlatValves {...props} />;
  return <FlatSettings solution={circuit.solution} flat={0} header={header} />;
}
