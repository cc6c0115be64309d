import { Text } from 'react-native';
import { FONT_FAMILIES } from '@/constants/theme';

export const getFixedLineHeight = (fontSize) => Math.ceil(fontSize * 1.25);

/** Text inside a drawing or a fixed-size shape, which cannot grow with the system's text size. */
export function FixedText({ fontSize, color, family = 'strong', style, ...props }) {
  const textStyle = {
    color,
    fontFamily: FONT_FAMILIES[family],
    fontSize,
    lineHeight: getFixedLineHeight(fontSize),
    textAlign: 'center',
  };
  return <Text allowFontScaling={false} numberOfLines={1} style={[textStyle, style]} {...props} />;
}
