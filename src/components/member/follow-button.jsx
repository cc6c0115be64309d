import { useState } from 'react';
import { PermissionSheet } from '@/components/settings/permission-prompt';
import { Button } from '@/components/ui/button';
import { useAlertSwitch } from '@/hooks/use-alerts';

// Both labels fit this width, so toggling does not reflow the row that holds the button.
const BUTTON_STYLE = { minWidth: 116, paddingHorizontal: 8 };

/** The alerts switch as a button. Mount it only on the profile of the user's MP. */
export function FollowButton() {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { isOn, toggle } = useAlertSwitch({ onDenied: () => setIsPromptOpen(true) });
  return (
    <>
      <Button
        role="switch"
        aria-checked={isOn}
        accessibilityHint="Alerts you when your MP votes or speaks"
        variant="outline"
        icon={isOn ? 'check' : 'bell'}
        label={isOn ? 'Following' : 'Follow'}
        className="grow"
        style={BUTTON_STYLE}
        onPress={toggle}
      />
      {isPromptOpen && <PermissionSheet onClose={() => setIsPromptOpen(false)} />}
    </>
  );
}
