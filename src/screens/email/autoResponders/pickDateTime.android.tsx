import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

const openDialog = (mode: 'date' | 'time', value: Date) =>
  new Promise<Date | undefined>((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  );

/** Android has no dialog for both. Its time dialog keeps the day of the value that it is given. */
export async function pickDateTime(_title: string, initial: Date) {
  const day = await openDialog('date', initial);
  return day && openDialog('time', day);
}
