import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/hooks/use-theme';
import { formatShortDate } from '@/lib/date';
import { formatCount } from '@/lib/format';
import { describePetitionState, listPetitionMilestones } from '@/lib/petition';
import { getPetitionPath } from '@/lib/routes';

function CompactMilestone({ milestone: { fraction, barTone, label, isComplete } }) {
  const { colors } = useTheme();
  return (
    <View className="flex-1 gap-1.5">
      <ProgressBar fraction={fraction} color={colors[barTone]} />
      <View className="flex-row items-center gap-1">
        {isComplete && <Icon name="check" size={13} tone="link" />}
        <Text
          variant={isComplete ? 'footnoteStrong' : 'footnote'}
          tone={isComplete ? 'link' : 'secondary'}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

export function PetitionRow({ petition, today }) {
  const router = useRouter();
  return (
    <Touchable
      testID="petition-row"
      className="gap-2 px-3.5 py-3.5"
      onPress={() => router.navigate(getPetitionPath(petition.id))}
    >
      <Text variant="bodyStrong">{petition.title}</Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="caption" tone="secondary">
          <Text variant="heading" isTabular>
            {formatCount(petition.signatureCount)}
          </Text>
          {petition.signatureCount === 1 ? ' signature' : ' signatures'}
        </Text>
        <Text variant="footnote" tone="secondary">
          {describePetitionState(petition, today, formatShortDate)}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        {listPetitionMilestones(petition, today).map((milestone) => (
          <CompactMilestone key={milestone.threshold} milestone={milestone} />
        ))}
      </View>
    </Touchable>
  );
}
