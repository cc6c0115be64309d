import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { HOUSES } from '@/constants/houses';
import { useTheme } from '@/hooks/use-theme';
import { findMainStage, hasBillEnded, splitStageDates } from '@/lib/bill';
import { formatDateList } from '@/lib/bill-text';

/** The marker of one stage, on the line that joins it to its neighbors. It is hollow until the stage has sat. */
function StageMarker({ tone, isFilled, isMain, isFirst, isLast }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="w-4 items-center">
      <View className={`w-0.5 ${isMain ? 'h-3' : 'h-[13px]'} ${isFirst ? '' : 'bg-border'}`} />
      <View
        className={`rounded-full border-2 ${isMain ? 'h-3.5 w-3.5' : 'h-2 w-2'}`}
        style={{ borderColor: colors[tone], backgroundColor: colors[isFilled ? tone : 'panel'] }}
      />
      <View className={`w-0.5 flex-1 ${isLast ? '' : 'bg-border'}`} />
    </View>
  );
}

function ScheduledDates({ dates, hasEnded }) {
  if (hasEnded) {
    return <Text variant="caption" tone="secondary">{`Was listed for ${formatDateList(dates)}`}</Text>;
  }
  return (
    <View className="mt-1 max-w-full self-start rounded-lg bg-warning px-2 py-1">
      <Text variant="footnoteStrong" tone="warningText">{`Scheduled: ${formatDateList(dates)}`}</Text>
    </View>
  );
}

function StageRow({ stage, bill, asOf, isFirst, isLast }) {
  const { pastDates, scheduledDates } = splitStageDates(stage, bill, asOf);
  const house = HOUSES[stage.house];
  const isMain = Boolean(findMainStage(stage.stageId));
  const isAwaitingDate = bill.status === 'live' && stage.id === bill.currentStage?.id;

  return (
    <View accessible testID="stage-row" className="flex-row gap-3">
      <StageMarker
        tone={house?.linkTone ?? 'foreground'}
        isFilled={pastDates.length > 0}
        isMain={isMain}
        isFirst={isFirst}
        isLast={isLast}
      />
      <View className="flex-1 py-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant={isMain ? 'bodyStrong' : 'caption'} className="shrink">
            {stage.name}
          </Text>
          {house && (
            <Text variant="footnoteStrong" tone={house.linkTone}>
              {house.name}
            </Text>
          )}
        </View>
        {pastDates.length > 0 && (
          <Text variant="caption" tone="secondary">
            {formatDateList(pastDates)}
          </Text>
        )}
        {scheduledDates.length > 0 && <ScheduledDates dates={scheduledDates} hasEnded={hasBillEnded(bill)} />}
        {stage.dates.length === 0 && (
          <Text variant="caption" tone="secondary">
            {isAwaitingDate ? 'No date set' : 'No date recorded'}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Every stage of `bill` from first to last, procedural ones in smaller type. */
export function BillTimeline({ bill, asOf }) {
  const { stages } = bill;
  return (
    <>
      <SectionHeading title="Stage by stage" />
      <Panel className="px-4 py-2">
        {stages.map((stage, index) => (
          <StageRow
            key={stage.id}
            stage={stage}
            bill={bill}
            asOf={asOf}
            isFirst={index === 0}
            isLast={index === stages.length - 1}
          />
        ))}
        {stages.length === 0 && (
          <Text variant="caption" tone="secondary" className="py-2">
            Parliament lists no stages for this bill.
          </Text>
        )}
      </Panel>
      {stages.length > 0 && (
        <Text variant="footnote" tone="secondary" className="px-1 pt-2.5">
          Dates are those Parliament lists for each stage. Business can be postponed or not reached.
        </Text>
      )}
    </>
  );
}
