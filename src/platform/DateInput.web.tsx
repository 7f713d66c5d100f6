import { useState, type ReactElement } from 'react';

import type { DateInputProps } from './DateInput';

const FONT = { font: '600 16px Roboto, system-ui, sans-serif' };
const FRAME = { ...FONT, display: 'grid', alignItems: 'center', justifyItems: 'end', width: 130, minHeight: 44 };
const LAYER = { gridArea: '1 / 1' };
const INPUT = { ...LAYER, ...FONT, width: '100%', minHeight: 44, padding: 0, border: 'none', background: 'none' };

/** A browser writes dates in its own language, not the app's, so its field shows only while it has the focus. */
export function DateInput({ label, value, text, onChange, scheme, colour }: DateInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <span style={{ ...FRAME, color: colour }}>
      {!focused && <span style={LAYER}>{text}</span>}
      <input
        type="date"
        aria-label={label}
        max="2999-12-31"
        // Uncontrolled, because the browser reports a half-typed date as empty.
        defaultValue={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={({ target }) => {
          target.value = value;
          setFocused(false);
        }}
        style={{ ...INPUT, color: colour, colorScheme: scheme, opacity: focused ? 1 : 0 }}
      />
    </span>
  );
}
