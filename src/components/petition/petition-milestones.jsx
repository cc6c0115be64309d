import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format';
import { listPetitionMilestones } from '@/lib/petition';

function Milestone({ milestone: { title, threshold, fraction, barTone, detail, isComplete } }) {
  const { colors } = useTheme();
  return (
    <View accessible className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="bodyStrong" className="shrink">
          {title}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {`at ${formatCount(threshold)}`}
        </Text>
      </View>
      <ProgressBar fraction={fraction} color={colors[barTone]} />
      <View className="flex-row items-center gap-1.5">
        {isComplete && <Icon name="check" size={15} tone="link" />}
        <Text variant="caption" tone={isComplete ? 'link' : 'secondary'} className="shrink">
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** Progress towards both signature thresholds, and what has followed each. */
export function PetitionMilestones({ petition, today }) {
  return (
    <RowGroup className="mt-2.5">
      {listPetitionMilestones(petition, today).map((milestone) => (
        <Milestone key={milestone.threshold} milestone={milestone} />
      ))}
    </RowGroup>
  );
}
