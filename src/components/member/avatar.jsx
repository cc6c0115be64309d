import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { FixedText } from '@/components/ui/fixed-text';
import { useTheme } from '@/hooks/use-theme';
import { getInitials } from '@/lib/member';

const LARGE_SIZE = 64;

/**
 * Initials in a ring of the party's color, covered by the photo once it loads. A photo request names its member
 * to Parliament, so only the profile passes `photoUrl`.
 */
export function Avatar({ member, size = 40, photoUrl }) {
  const { colors, getPartyColor } = useTheme();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border-2 bg-background"
      style={{ width: size, height: size, borderColor: getPartyColor(member.party) }}
    >
      <FixedText
        fontSize={Math.round(size * 0.34)}
        family={size >= LARGE_SIZE ? 'heading' : 'strong'}
        color={colors.foreground}
      >
        {getInitials(member)}
      </FixedText>
      {photoUrl ? <Image source={photoUrl} contentFit="cover" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
