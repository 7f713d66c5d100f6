import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

export interface DateInputProps {
  label: string;
  /** A calendar date, as `2027-01-06`. */
  value: string;
  /** The same as the user reads it. */
  text: string;
  onChange: (value: string) => void;
  language: string;
  scheme: 'light' | 'dark';
  colour: string;
}

/** The platform's own date picker. It works in local days, so no time zone can move the date. */
export function DateInput({ label, value, text, onChange, language, scheme, colour }: DateInputProps): ReactElement {
  const picker = {
    mode: 'date' as const,
    value: parseISO(value),
    onValueChange: (_: unknown, date: Date) => onChange(formatISO(date, { representation: 'date' })),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        locale={language}
        themeVariant={scheme}
        accentColor={colour}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[styles.text, { color: colour }]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  text: { fontSize: 16, fontWeight: '600' },
});
