import { useRuntime } from './use-runtime';

/** Returns the `datePicker` service of services/device/date-picker.js. */
export function useDatePicker() {
  return useRuntime().datePicker;
}
