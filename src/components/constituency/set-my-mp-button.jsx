import { Button } from '@/components/ui/button';

/** `member` is the constituency's MP, or null during a vacancy. */
export function SetMyMpButton({ member, onPress }) {
  const label = member ? 'Set as my MP' : 'Set as my constituency';
  return <Button variant="accent" icon="check" label={label} onPress={onPress} />;
}
