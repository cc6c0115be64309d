import { useState } from 'react';
import { TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const BASE_STYLE = { padding: 0, pointerEvents: 'none', includeFontPadding: false };

/**
 * Shows the string in the shared value `text` with no React render. TextInput is the only native view whose text
 * is a prop. It does not resize with its text, so `style` must give it a width. Screen readers skip it.
 */
export function AnimatedText({ text, style, ...props }) {
  const [initialText] = useState(() => text.get());
  // React passes defaultValue as the native `text` prop, so updating both keeps a later render from reverting it.
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      defaultValue={initialText}
      animatedProps={animatedProps}
      style={[BASE_STYLE, style]}
      {...props}
    />
  );
}
