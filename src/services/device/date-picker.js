import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The library advises a dialog on Android, `openDialog(props)`, and a component on iOS, where openDialog is null.
 * Both take the library's props.
 */
export const datePicker = {
  CompactPicker: DateTimePicker,
  openDialog: Platform.OS === 'android' ? DateTimePickerAndroid.open : null,
};
