import { View } from 'react-native';
import { FixedText } from '@/components/ui/fixed-text';
import { useToday } from '@/hooks/use-device';
import { useTheme } from '@/hooks/use-theme';
import { formatQuantity } from '@/lib/format';
import { formatWeekday, listWeekDates } from '@/lib/week';

const MAX_DOT_COUNT = 12;

function VoteDots({ divisionCount }) {
  const { colors } = useTheme();
  if (divisionCount > MAX_DOT_COUNT) {
    return <FixedText fontSize={12} color={colors.accent}>{`×${divisionCount}`}</FixedText>;
  }
  return (
    <View className="min-h-1.5 w-[33px] flex-row flex-wrap justify-center gap-[3px]">
      {Array.from({ length: divisionCount }, (_, index) => (
        <View key={index} className="h-1.5 w-1.5 rounded-full bg-accent" />
      ))}
    </View>
  );
}

function DayColumn({ date, divisionCount, isToday }) {
  const { colors } = useTheme();
  return (
    <View className="flex-1 items-center">
      <FixedText fontSize={12} family="regular" color={colors.onHeroSecondary}>
        {formatWeekday(date).slice(0, 3)}
      </FixedText>
      <View className={`mb-1 mt-0.5 h-7 w-7 justify-center rounded-full ${isToday ? 'bg-onHero' : ''}`}>
        <FixedText
          fontSize={15}
          family={divisionCount > 0 || isToday ? 'heading' : 'regular'}
          color={isToday ? colors.brand : colors.onHero}
        >
          {Number(date.slice(-2))}
        </FixedText>
      </View>
      <VoteDots divisionCount={divisionCount} />
    </View>
  );
}

/** Monday to Sunday, with one dot for each of the summaries in `divisions`. */
export function DayStrip({ weekStart, divisions }) {
  const today = useToday();
  const days = listWeekDates(weekStart).map((date) => ({
    date,
    divisionCount: divisions.filter((division) => division.date === date).length,
  }));
  const label = days
    .filter(({ divisionCount }) => divisionCount > 0)
    .map(({ date, divisionCount }) => `${formatWeekday(date)}: ${formatQuantity(divisionCount, 'vote')}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={label} aria-hidden={label === ''} className="-mx-1.5 flex-row">
      {days.map((day) => (
        <DayColumn key={day.date} isToday={day.date === today} {...day} />
      ))}
    </View>
  );
}
