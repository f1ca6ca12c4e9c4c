import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { common } from '../../strings/common.js';
import { RADIUS, TOUCH_SIZE, fontSize, themedStyles, usePalette } from '../../theme.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * @typedef {object} SelectProps
 * @property {string} label
 * @property {{ value: string, label: string }[]} options
 * @property {string} value
 * @property {(value: string) => void} onChange
 */

/** The platform's own picker.
 * @param {SelectProps & { style?: import('react-native').ViewStyle }} props */
export function Select({ style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {Platform.OS === 'ios' ? (
        <WheelInDialog {...props} />
      ) : (
        <Options {...props} style={styles.control} />
      )}
      {Platform.OS !== 'android' && (
        <View style={styles.arrow}>
          <Icon name="chevron-down" />
        </View>
      )}
    </View>
  );
}

/** @param {SelectProps & { style?: import('react-native').TextStyle }} props */
function Options({ label, options, value, onChange, style }) {
  const palette = usePalette();
  return (
    <Picker
      {...(Platform.OS === 'web' ? { 'aria-label': label } : { accessibilityLabel: label })}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={palette.onSurfaceVariant}
      itemStyle={{ color: palette.onSurface }}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a tall wheel, so it waits behind a button. @param {SelectProps} props */
function WheelInDialog(props) {
  const styles = useStyles();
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

const BOX = { minHeight: TOUCH_SIZE, paddingLeft: 12, paddingRight: 30 };

const useStyles = themedStyles((palette) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  control: {
    color: palette.onSurface,
    ...(Platform.OS === 'web' && {
      ...BOX,
      borderWidth: 0,
      borderRadius: RADIUS.control,
      fontFamily: 'System',
      fontSize: fontSize(16),
      backgroundColor: palette.surface,
    }),
  },
  opener: { ...BOX, justifyContent: 'center' },
  arrow: { position: 'absolute', right: 6, pointerEvents: 'none' },
}));
