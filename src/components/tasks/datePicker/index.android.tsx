import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { dateOf, dayOf, type Day } from '../../../domain/dates/day';
import type { DatePickerProps } from './DatePickerSheet';

/** Android's own date dialog. It is open while mounted. */
export function DatePicker({ day, onFinish }: DatePickerProps) {
  // Opened by hand: the component opens again, and forgets the choice, whenever a handler changes.
  const finish = useEffectEvent((chosen?: Day) => onFinish(chosen));
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: dateOf(day),
      onValueChange: (_, date) => finish(dayOf(date)),
      onDismiss: () => finish(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [day]);
  return null;
}
