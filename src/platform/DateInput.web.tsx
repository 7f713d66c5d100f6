import type { ReactElement } from 'react';

import type { DateInputProps } from './DateInput';

const STYLE = { minHeight: 44, border: 'none', background: 'none', font: '600 16px system-ui, sans-serif' };

export function DateInput({ label, value, onChange, language, scheme, colour }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      lang={language}
      max="2999-12-31"
      // Uncontrolled, because the browser reports a half-typed date as empty.
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{ ...STYLE, color: colour, colorScheme: scheme }}
    />
  );
}
