import { useState } from 'react';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { Sheet } from '@/components/ui/sheet';
import { useHaptics } from '@/hooks/use-device';
import { usePreference, useUpdatePreferences } from '@/hooks/use-preferences';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { SwitchRow } from './switch-row';

const APPEARANCES = {
  system: { label: 'Same as your phone', icon: 'smartphone' },
  light: { label: 'Light', icon: 'sun' },
  dark: { label: 'Dark', icon: 'moon' },
};

function AppearanceSheet({ appearance, onSelect, onClose }) {
  return (
    <Sheet title="Appearance" onClose={onClose}>
      <RowGroup className="border border-border">
        {Object.entries(APPEARANCES).map(([value, { label, icon }]) => {
          const isSelected = value === appearance;
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              leading={<IconTile name={icon} />}
              title={label}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle'}
                  tone={isSelected ? 'link' : 'secondary'}
                />
              }
              onPress={() => onSelect(value)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

export function DisplaySection() {
  const haptics = useHaptics();
  const updatePreferences = useUpdatePreferences();
  const appearance = usePreference('appearance');
  const reducedMotion = usePreference('reducedMotion');
  const isReducedBySystemOnly = useReducedMotion() && !reducedMotion;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyChanges(changes) {
    haptics.playSelection();
    updatePreferences(changes);
  }

  return (
    <>
      <SectionHeading title="Display" />
      <RowGroup>
        <ListRow
          leading={<IconTile name={appearance === 'dark' ? 'moon' : 'sun'} />}
          title="Appearance"
          subtitle={APPEARANCES[appearance].label}
          onPress={() => setIsSheetOpen(true)}
        />
        <SwitchRow
          icon="wind"
          title="Reduce motion"
          subtitle={
            isReducedBySystemOnly ? 'Already on in your phone’s settings' : 'Skip straight to each result'
          }
          isOn={reducedMotion}
          onToggle={() => applyChanges({ reducedMotion: !reducedMotion })}
        />
      </RowGroup>
      {isSheetOpen && (
        <AppearanceSheet
          appearance={appearance}
          onSelect={(value) => {
            setIsSheetOpen(false);
            applyChanges({ appearance: value });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
