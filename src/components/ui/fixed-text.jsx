import { Text } from 'react-native';
import { FONT_FAMILIES } from '@/constants/theme';

/** Text inside a drawing or a fixed-size shape, which cannot grow with the system's text size. */
export function FixedText({ fontSize, color, family = 'strong', style, ...props }) {
  const textStyle = {
    color,
    fontFamily: FONT_FAMILIES[family],
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
    textAlign: 'center',
  };
  return <Text allowFontScaling={false} numberOfLines={1} style={[textStyle, style]} {...props} />;
}
