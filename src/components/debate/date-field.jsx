import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useDatePicker } from '@/hooks/use-date-picker';
import { useTheme } from '@/hooks/use-theme';
import { formatShortDate, toDateString } from '@/lib/date';

/** A labelled row with the platform's date picker. `value` and maximumDate are 'YYYY-MM-DD'. */
export function DateField({ label, value, maximumDate, errorMessage, onChange }) {
  const { CompactPicker, openDialog } = useDatePicker();
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode: 'date',
    value: parseISO(value),
    maximumDate: parseISO(maximumDate),
    onValueChange: (_event, date) => onChange(toDateString(date)),
  };

  return (
    <View className="px-2.5 py-1.5">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text variant="bodyStrong">{label}</Text>
        {openDialog ? (
          <Button
            variant="pill"
            icon="calendar"
            label={formatShortDate(value)}
            aria-label={`${label}, ${formatShortDate(value)}`}
            onPress={() => openDialog(pickerProps)}
          />
        ) : (
          <CompactPicker
            {...pickerProps}
            display="compact"
            accessibilityLabel={label}
            accentColor={colors.link}
            themeVariant={scheme}
          />
        )}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
