import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { describeQuestionStatus } from '@/lib/question';

const STYLES_BY_STATUS = {
  answered: { icon: 'check-circle', tone: 'foreground' },
  holding: { icon: 'clock', tone: 'warningText' },
  awaiting: { icon: 'clock', tone: 'warningText' },
  withdrawn: { icon: 'slash', tone: 'secondary' },
};

export function QuestionStatus({ question }) {
  const { icon, tone } = STYLES_BY_STATUS[question.status];
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {describeQuestionStatus(question)}
      </Text>
    </View>
  );
}
