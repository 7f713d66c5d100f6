import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { placeName, searchPlaces, type Place } from '@/core/data/places';
import { outdoorRule, type Project } from '@/core/project/project';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import { readField } from '@/i18n/numberEntry';
import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText } from '@/i18n/text/common';
import { Button } from '@/ui/Button';
import { Column, Inset, Panel } from '@/ui/layout';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { FieldError, SearchField } from '@/ui/TextField';

/** A new place never inherits the old one's typed temperature. */
export type PlaceChoice = Pick<Project, 'provinceCode' | 'district' | 'outdoorOverrideC'>;

interface PickerProps {
  indoorC: number;
  onChange: (choice: PlaceChoice) => void;
  onClose: () => void;
}

function TemperatureQuestion({ place, indoorC, onChange, onClose }: PickerProps & { place: Place }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [text, setText] = useState('');
  const [insist, setInsist] = useState(false);
  const rule = outdoorRule(indoorC);
  const done = (): void => {
    const entry = readField(text, rule, locale);
    if (entry.kind !== 'value') return setInsist(true);
    onChange({ provinceCode: place.provinceCode, district: place.district, outdoorOverrideC: entry.value });
  };
  return (
    <Sheet
      title={placeName(place)}
      onClose={onClose}
      footer={<Button fill kind="primary" label={t(commonText.done)} onPress={done} />}
    >
      <Notice tone="missing" message={t(editorText.colderDistrict, { centre: q(place.provinceOutdoorC, 'C') })} />
      <Panel>
        <NumberInput
          label={t(buildingText.outdoor)}
          rule={rule}
          text={text}
          onText={setText}
          required
          insist={insist}
          autoFocus
        />
      </Panel>
    </Sheet>
  );
}

function PlacePicker(props: PickerProps): ReactElement {
  const { t, quantity } = useLocale();
  const [query, setQuery] = useState('');
  const [asking, setAsking] = useState<Place | null>(null);
  const places = searchPlaces(query);
  const choose = (place: Place | undefined): void => {
    if (place?.designOutdoorC === null) setAsking(place);
    else if (place)
      props.onChange({ provinceCode: place.provinceCode, district: place.district, outdoorOverrideC: null });
  };
  const search = (
    <SearchField
      label={t(editorText.searchPlace)}
      value={query}
      onChangeText={setQuery}
      onSubmitEditing={() => query && choose(places[0])}
      autoFocus
    />
  );
  return (
    <Sheet title={t(buildingText.place)} onClose={props.onClose} scroll={false} pinned={search}>
      <List
        items={places}
        keyOf={placeName}
        empty={<Text colour="muted">{t(commonText.noMatches)}</Text>}
        row={(place) => (
          <ListRow
            title={placeName(place)}
            subtitle={`${place.provinceCode} · ${t(buildingText.zone, { zone: place.zone })}${place.designOutdoorC === null ? ` · ${t(editorText.noTemperature)}` : ''}`}
            value={place.designOutdoorC === null ? undefined : quantity(q(place.designOutdoorC, 'C'))}
            end={false}
            onPress={() => choose(place)}
          />
        )}
      />
      {asking && <TemperatureQuestion {...props} place={asking} onClose={() => setAsking(null)} />}
    </Sheet>
  );
}

export interface PlaceFieldProps extends Omit<PickerProps, 'onClose'> {
  place: Place | null;
  insist?: boolean;
}

export function PlaceField({ place, insist, indoorC, onChange }: PlaceFieldProps): ReactElement {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const choose = (choice: PlaceChoice): void => {
    setOpen(false);
    const same = choice.provinceCode === place?.provinceCode && choice.district === place.district;
    if (!same || choice.outdoorOverrideC !== null) onChange(choice);
  };
  return (
    <Column>
      <ListRow
        icon={MapPin}
        title={place ? placeName(place) : t(buildingText.place)}
        subtitle={
          place ? `${t(buildingText.place)} · ${t(buildingText.zone, { zone: place.zone })}` : t(editorText.choosePlace)
        }
        onPress={() => setOpen(true)}
      />
      {insist && !place && (
        <Inset paddingTop={0}>
          <FieldError message={t(editorText.placeRequired)} />
        </Inset>
      )}
      {open && <PlacePicker indoorC={indoorC} onChange={choose} onClose={() => setOpen(false)} />}
    </Column>
  );
}
