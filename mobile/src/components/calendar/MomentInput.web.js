import { useState } from 'react';
import { typography, useColors, useScheme } from '../../theme';
import { FieldBox } from '../form';

const BARE_INPUT = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
};

/** The browser's own picker, whose values already are YYYY-MM-DD and HH:mm. */
export function MomentInput({ mode, label, value, onChange, min, max, error }) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox focused={focused} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...BARE_INPUT, color: useColors().text, colorScheme: useScheme() }}
      />
    </FieldBox>
  );
}
