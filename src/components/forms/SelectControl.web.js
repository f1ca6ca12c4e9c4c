import { RADIUS, fontSize, usePalette } from '../../theme.js';
import { SELECT_BOX, SelectArrow } from './SelectArrow.js';

/** The browser's own list, drawn directly: a picker can have 145 options.
 * @param {import('./Select.js').SelectProps} props */
export function SelectControl({ label, options, value, onChange }) {
  const palette = usePalette();
  return (
    <>
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{ ...LOOK, color: palette.onSurface, backgroundColor: palette.surface }}
      >
        {options.map((option) => (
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
  fontFamily: 'inherit',
  fontSize: fontSize(16),
};
