// The phone's own date picker. The web build takes DatePicker.web.js in this file's place.
import { localTime } from '@ibadet/core/domain/calendar/days.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { common } from '../../strings/common.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { IconButton } from '../ui/IconButton.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** @typedef {{ label: string, value: Day, earliest: Day, latest: Day, onPick: (day: Day) => void }} DatePickerProps */

// Android draws its limits in the phone's zone, whichever it is given. At noon, the day is the same
// in the zone that Hermes had at launch.
/** @param {Day} day */
const toDate = (day) => new Date(`${day}T12:00`);
/** @param {Date} date */
const toDay = (date) => localTime(date.getTime(), -date.getTimezoneOffset()).day;

/**
 * A button that opens it.
 * @param {DatePickerProps} props
 */
export function DatePicker({ label, value, earliest, latest, onPick }) {
  const [isOpen, setOpen] = useState(false);
  const { dark } = useTheme();
  const picker = {
    value: toDate(value),
    minimumDate: toDate(earliest),
    maximumDate: toDate(latest),
    /**
     * @param {unknown} _
     * @param {Date} date
     */
    onValueChange: (_, date) => onPick(toDay(date)),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true);
  const close = () => setOpen(false);

  return (
    <>
      <IconButton icon="calendar-month-outline" tone="primary" spoken={label} onPress={open} />
      {isOpen && (
        <Dialog title={label} onClose={close}>
          <DateTimePicker
            {...picker}
            display="spinner"
            locale="tr-TR"
            themeVariant={dark ? 'dark' : 'light'}
          />
          <Button label={common.done} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
