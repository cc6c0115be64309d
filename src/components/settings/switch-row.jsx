import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRANSITION_DURATION_MS = 150;

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const trackClasses = isOn ? 'border-link bg-link' : 'border-secondary bg-background';
  return (
    <View className={`h-[30px] w-[50px] justify-center rounded-full border-2 px-px ${trackClasses}`}>
      <Animated.View
        style={{
          width: THUMB_SIZE,
          height: THUMB_SIZE,
          borderRadius: THUMB_SIZE / 2,
          backgroundColor: isOn ? colors.panel : colors.secondary,
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }, { scale: isOn ? 1 : 0.7 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
        }}
      />
    </View>
  );
}

/** The whole row is the switch, so it is one large target and one element for a screen reader. */
export function SwitchRow({ icon, isOn, onToggle, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      leading={<IconTile name={icon} />}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={onToggle}
      {...props}
    />
  );
}
