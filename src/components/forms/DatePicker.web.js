import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../ui/IconButton.js';

/** A button that opens the browser's own date picker.
 * @param {import('./DatePicker.js').DatePickerProps} props */
export function DatePicker({ label, value, earliest, latest, onPick }) {
  const anchor = useRef(/** @type {(View & HTMLElement) | null} */ (null));
  const colorScheme = useTheme().dark ? 'dark' : 'light';

  // A date input is slow to make, so there is none until it is wanted. It stays unseen, and the
  // picker opens beside it.
  function open() {
    const input = Object.assign(document.createElement('input'), {
      type: 'date',
      value,
      min: earliest,
      max: latest,
      tabIndex: -1,
      ariaLabel: label,
    });
    Object.assign(input.style, {
      position: 'absolute',
      inset: 0,
      width: '100%',
      opacity: 0,
      pointerEvents: 'none',
      // iOS zooms in on a focused field with smaller text.
      fontSize: '16px',
      colorScheme,
    });
    input.onchange = () => input.value && onPick(input.value);
    anchor.current?.replaceChildren(input);
    // iOS opens the picker on focus, and ignores `showPicker`.
    input.focus();
    input.showPicker();
  }

  return (
    <View>
      <View ref={anchor} style={StyleSheet.absoluteFill} />
      <IconButton icon="calendar-month-outline" tone="primary" spoken={label} onPress={open} />
    </View>
  );
}
