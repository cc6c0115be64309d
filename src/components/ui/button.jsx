import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const BLOCK_CLASSES = 'rounded-control px-4 py-3';

const VARIANTS = {
  commons: { classes: `${BLOCK_CLASSES} bg-commons`, tone: 'onHero' },
  lords: { classes: `${BLOCK_CLASSES} bg-lords`, tone: 'onHero' },
  accent: { classes: `${BLOCK_CLASSES} bg-accent`, tone: 'onAccent' },
  outline: { classes: `${BLOCK_CLASSES} border border-border bg-panel`, tone: 'link' },
  pill: { classes: 'rounded-full border border-border px-3.5 py-2', tone: 'link', isCompact: true },
  link: { classes: 'px-1 py-2', tone: 'link', isCompact: true },
};

/** `variant` is a key of VARIANTS. A screen has at most one 'accent' button. */
export function Button({ label, icon, variant = 'commons', isBusy = false, className = '', ...props }) {
  const { colors } = useTheme();
  const { classes, tone, isCompact } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      className={`flex-row items-center justify-center gap-2 ${classes} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 15 : 17} tone={tone} />}
      <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
