// The phone's own picker. The web build takes SelectControl.web.js in this file's place.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { usePalette } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { SELECT_BOX, SelectArrow } from './SelectArrow.js';

/** @import { SelectProps } from './Select.js' */

/** @param {SelectProps} props */
export function SelectControl(props) {
  return Platform.OS === 'ios' ? <WheelInDialog {...props} /> : <Options {...props} />;
}

/** @param {SelectProps} props */
function Options({ label, options, value, onChange }) {
  const palette = usePalette();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={palette.onSurfaceVariant}
      itemStyle={{ color: palette.onSurface }}
      style={{ color: palette.onSurface }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/**
 * On iOS the picker is a tall wheel, so it waits behind a button.
 * @param {SelectProps} props
 */
function WheelInDialog(props) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <Touchable
        aria-label={`${props.label}, ${chosen}`}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        <Text>{chosen}</Text>
        <SelectArrow />
      </Touchable>
      {isOpen && (
        <Dialog title={props.label} onClose={close}>
          <Options {...props} />
          <Button label={common.done} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ opener: { ...SELECT_BOX, justifyContent: 'center' } });
