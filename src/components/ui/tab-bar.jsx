import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { FixedText } from './fixed-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** Label and icon of each tab, by route name, in display order. */
const TABS = {
  index: { label: 'This Week', icon: 'calendar' },
  commons: { label: 'Commons', icon: 'users' },
  lords: { label: 'Lords', icon: 'award', activeTone: 'lordsLink' },
  explore: { label: 'Explore', icon: 'compass' },
  settings: { label: 'Settings', icon: 'settings' },
};

const LABEL_STYLE = { letterSpacing: -0.2 };

/** Labels keep their size, as in the system's own tab bars; iOS enlarges them on a long press. */
export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const activeRoute = state.routes[state.index];
  const routes = Object.keys(TABS).flatMap((name) => state.routes.filter((route) => route.name === name));

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== activeRoute && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-panel"
      style={{ paddingBottom: insets.bottom }}
    >
      {routes.map((route) => {
        const { label, icon, activeTone = 'link' } = TABS[route.name];
        const tone = route === activeRoute ? activeTone : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={route === activeRoute}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            className="flex-1 items-center gap-1 pb-1.5 pt-2"
            onPress={() => selectTab(route)}
          >
            <Icon name={icon} size={22} tone={tone} />
            <FixedText fontSize={12} color={colors[tone]} style={LABEL_STYLE}>
              {label}
            </FixedText>
          </Touchable>
        );
      })}
    </View>
  );
}
