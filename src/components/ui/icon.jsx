import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '@/hooks/use-theme';

/** A decorative Feather icon. `tone` is a color token. */
export function Icon({ name, size = 20, tone = 'foreground' }) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}
