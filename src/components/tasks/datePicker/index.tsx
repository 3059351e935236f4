import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { dateOf, dayOf } from '../../../domain/dates/day';
import { useColours } from '../../../theme/useColours';
import { DatePickerSheet, type DatePickerProps } from './DatePickerSheet';

/** The iOS calendar. It is open while mounted. */
export function DatePicker({ day, onFinish }: DatePickerProps) {
  const colours = useColours();
  const [date, setDate] = useState(() => dateOf(day));
  return (
    <DatePickerSheet onSet={() => onFinish(dayOf(date))} onCancel={() => onFinish()}>
      <DateTimePicker
        display="inline"
        accentColor={colours.primary}
        value={date}
        onValueChange={(_, chosen) => setDate(chosen)}
      />
    </DatePickerSheet>
  );
}
