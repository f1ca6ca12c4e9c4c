import { useRef } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../ui/IconButton.js';

/** A button that opens the browser's own date picker.
 * @param {import('./DatePicker.js').DatePickerProps} props */
export function DatePicker({ label, value, earliest, latest, onPick }) {
  const input = useRef(/** @type {HTMLInputElement | null} */ (null));
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  return (
    <View>
      {/* Unseen. The picker opens beside it. */}
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={value}
        min={earliest}
        max={latest}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          border: 0,
          padding: 0,
          opacity: 0,
          colorScheme,
        }}
      />
      <IconButton
        icon="calendar-month-outline"
        tone="primary"
        spoken={label}
        onPress={() => input.current?.showPicker()}
      />
    </View>
  );
}
