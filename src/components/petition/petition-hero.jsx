import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useOpenLink } from '@/hooks/use-device';
import { formatCount, formatQuantity } from '@/lib/format';
import { describePetitionState, getPetitionUrl, isPetitionOpen } from '@/lib/petition';

const OPEN_TONES = { status: 'accent', primary: 'onHero', secondary: 'onHeroSecondary' };
const CLOSED_TONES = { status: 'secondary', primary: 'foreground', secondary: 'secondary' };

/** The title and signature count. Only a petition that can be signed has the Commons' color and a button. */
export function PetitionHero({ petition, today }) {
  const openLink = useOpenLink();
  const isOpen = isPetitionOpen(petition, today);
  const tones = isOpen ? OPEN_TONES : CLOSED_TONES;
  const { signatureCount } = petition;

  return (
    <View className={`gap-3.5 rounded-panel p-4 ${isOpen ? 'bg-commons' : 'bg-panel'}`}>
      <View className="gap-1">
        <Text variant="overline" tone={tones.status}>
          {describePetitionState(petition, today)}
        </Text>
        <Text role="heading" variant="title" tone={tones.primary}>
          {petition.title}
        </Text>
      </View>
      <View
        accessible
        aria-label={formatQuantity(signatureCount, 'signature')}
        className={`flex-row flex-wrap items-baseline gap-x-2 rounded-xl px-3 py-2.5 ${isOpen ? 'bg-heroTile' : 'bg-background'}`}
      >
        <Text variant="display" tone={tones.primary} isTabular>
          {formatCount(signatureCount)}
        </Text>
        <Text tone={tones.secondary}>{signatureCount === 1 ? 'signature' : 'signatures'}</Text>
      </View>
      {isOpen && (
        <Button
          role="link"
          variant="accent"
          icon="external-link"
          label="Sign on the official site"
          onPress={() => openLink(getPetitionUrl(petition.id))}
        />
      )}
    </View>
  );
}
