import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Divider, Inset } from './layout';
import { ListRow } from './rows';
import { steady } from './steady';
import { Text } from './Text';
import { RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** A result of choosing it. */
  figure?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Two to five short options side by side. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { backgroundColor: palette.edge, borderColor: palette.edge }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: chosen ? palette.accent : palette.panel }]}
          >
            <Text kind="label" colour={chosen ? 'onAccent' : 'ink'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** `Segmented` as a row of a section, under its label. */
export function SegmentedField<Value>({ hint, ...props }: ChoiceProps<Value> & { hint?: string }): ReactElement {
  return (
    <Inset gap="$xs">
      <Text kind="label" colour="muted">
        {props.label}
      </Text>
      <Segmented {...props} />
      {!!hint && <Text kind="caption">{hint}</Text>}
    </Inset>
  );
}

/** Options that need a row each. */
export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <View key={index}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={chosen}
              selected={chosen}
              icon={chosen ? CircleDot : Circle}
              title={option.label}
              subtitle={option.description}
              value={option.figure}
              end={false}
              onPress={() => onChange(option.value)}
            />
          </View>
        );
      })}
    </View>
  );
}

export interface ToggleProps {
  label: string;
  description?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
function PlainToggleRow({ label, description, icon, value, onChange }: ToggleProps): ReactElement {
  const palette = usePalette();
  const track = {
    backgroundColor: value ? palette.accent : palette.edge,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      icon={icon}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: palette.panel }]}>
            {value && <Icon glyph={Check} colour="accent" size={14} />}
          </View>
        </View>
      }
    />
  );
}

export const ToggleRow = steady(PlainToggleRow);

export function CheckRow({ label, description, value, onChange }: Omit<ToggleProps, 'icon'>): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      icon={value ? SquareCheck : Square}
      title={label}
      subtitle={description}
      end={false}
      onPress={() => onChange(!value)}
    />
  );
}

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** What the tap does, where the label does not say. */
  action?: string;
  icon?: Glyph;
}

/** A small value or suggestion in a wrapping row. */
export function Chip({ label, onPress, action, icon }: ChipProps): ReactElement {
  return (
    <Touchable
      aria-label={action}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: usePalette().accentSoft }]}
    >
      <Text kind="label" colour="accent">
        {label}
      </Text>
      {icon && <Icon glyph={icon} colour="accent" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The ground shows through the gaps as the dividers.
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: RADIUS.s,
    overflow: 'hidden',
  },
  segment: { flexGrow: 1, paddingHorizontal: 6 },
  track: { width: 46, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.s,
  },
});
