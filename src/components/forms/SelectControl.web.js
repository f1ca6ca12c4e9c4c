import { useDeferredValue } from 'react';
import { RADIUS, fontSize, usePalette } from '../theme.js';
import { SELECT_BOX, SelectArrow } from './SelectArrow.js';

/** The browser's own list, drawn directly. It can have 145 options, so they come after the first paint.
 * @param {import('./Select.js').SelectProps} props */
export function SelectControl({ label, options, value, onChange }) {
  const palette = usePalette();
  const isListed = useDeferredValue(true, false);
  return (
    <>
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{ ...LOOK, color: palette.onSurface, backgroundColor: palette.surface }}
      >
        {options
          .filter((option) => isListed || option.value === value)
          .map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
      </select>
      <SelectArrow />
    </>
  );
}

const LOOK = {
  ...SELECT_BOX,
  minWidth: 0,
  borderWidth: 0,
  borderRadius: RADIUS.control,
  // What react-native-web gives every `Text`.
  fontFamily: "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
  fontSize: fontSize(16),
};
