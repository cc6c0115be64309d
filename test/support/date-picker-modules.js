import { NativeModules } from 'react-native';

// On Android the date picker library requires these native modules at import, so import this file before it.
['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'].forEach((name) => {
  NativeModules[name] = {};
});
