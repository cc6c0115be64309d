import { parseISO } from 'date-fns/parseISO';
import { FONT_FAMILIES, TEXT_SIZES } from '@/constants/theme';
import { toDateString } from '@/lib/date';

const INPUT_STYLE = {
  minHeight: 36,
  padding: '0 10px',
  border: 0,
  borderRadius: 8,
  background: 'var(--background)',
  color: 'var(--foreground)',
  fontFamily: FONT_FAMILIES.regular,
  fontSize: TEXT_SIZES.body.fontSize,
};

function DateInput({ value, maximumDate, onValueChange, themeVariant, accessibilityLabel }) {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      style={{ ...INPUT_STYLE, colorScheme: themeVariant }}
      defaultValue={toDateString(value)}
      max={toDateString(maximumDate)}
      onChange={(event) => event.target.value && onValueChange(event, parseISO(event.target.value))}
    />
  );
}

/** The date picker library renders nothing in a browser. */
export const browserDatePicker = { CompactPicker: DateInput, openDialog: null };
