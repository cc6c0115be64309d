import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MAX_FONT_SCALE, Text } from './text';

function getBorderClass({ isInvalid, isFocused }) {
  if (isInvalid) return 'border-danger';
  return isFocused ? 'border-link' : 'border-border';
}

/** `label` is the accessible name and the default placeholder. Other props go to the TextInput. */
export function SearchField({
  label,
  icon = 'search',
  value,
  onChangeText,
  onFocus,
  onBlur,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  className = '',
  ...props
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getBorderClass({ isInvalid, isFocused });

  return (
    <View className={`gap-1.5 ${className}`}>
      <View
        className={`grow flex-row items-center gap-2.5 rounded-control border bg-panel pl-3.5 ${borderClass}`}
      >
        <Icon name={icon} size={18} tone="secondary" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.link}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="min-h-11 min-w-0 flex-1 py-2 font-regular text-[15px] text-foreground outline-none"
          value={value}
          onChangeText={onChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {value !== '' && (
          <IconButton
            icon="x-circle"
            label="Clear"
            size={18}
            tone="secondary"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

export function FieldError({ message }) {
  return (
    <Text role="alert" accessibilityLiveRegion="polite" variant="caption" tone="danger" className="px-1">
      {message}
    </Text>
  );
}
