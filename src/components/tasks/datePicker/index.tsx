import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dateOf, dayOf } from '../../../domain/dates/day';
import { useColours } from '../../../theme/useColours';
import { DatePickerSheet, type DatePickerProps } from './DatePickerSheet';

/** The system's calendar. It is open while mounted. */
export function DatePicker({ day, onFinish }: DatePickerProps) {
  const colours = useColours();
  const [date, setDate] = useState(() => dateOf(day));
  const cancel = () => onFinish();

  // Android brings its own dialog; iOS gives only the calendar.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_, chosen) => onFinish(dayOf(chosen))}
        onDismiss={cancel}
      />
    );
  }
  return (
    <DatePickerSheet onSet={() => onFinish(dayOf(date))} onCancel={cancel}>
      <DateTimePicker
        display="inline"
        accentColor={colours.primary}
        value={date}
        onValueChange={(_, chosen) => setDate(chosen)}
      />
    </DatePickerSheet>
  );
}
