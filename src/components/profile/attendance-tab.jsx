import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-device';
import { useAttendance } from '@/hooks/use-member-records';
import { computeAttendancePercent, getAttendanceExemption } from '@/lib/attendance';
import { formatLongDate } from '@/lib/date';
import { formatCount, formatQuantity } from '@/lib/format';
import { AttendanceRing } from './attendance-ring';
import { buildRowQuery } from './row-query';

const EXEMPT_QUERY = { status: 'ready', notice: null, refresh: async () => {} };

const formatWindow = ({ startDate, endDate }) => `${formatLongDate(startDate)} to ${formatLongDate(endDate)}`;

function AttendanceSummary({ attendance }) {
  return (
    <View className="items-center gap-3.5 p-3.5 pt-5">
      <AttendanceRing percent={computeAttendancePercent(attendance)} />
      <View className="gap-0.5">
        <Text variant="heading" className="text-center">
          {`Voted in ${formatCount(attendance.votedCount)} of ${formatQuantity(attendance.heldCount, 'division')}`}
        </Text>
        <Text variant="caption" tone="secondary" className="text-center">
          {formatWindow(attendance)}
        </Text>
      </View>
      <View className="self-stretch rounded-xl bg-background px-3 py-2.5">
        <Text variant="caption" tone="secondary">
          This counts votes, including as a teller. It doesn’t measure other work or show why a vote was
          missed, such as pairing, illness, leave or official duties.
        </Text>
      </View>
    </View>
  );
}

function AttendanceSkeleton() {
  return (
    <Panel className="items-center gap-3.5 p-3.5 pt-5">
      <View className="h-[148px] w-[148px] rounded-full border-[12px] border-dimmed" />
      <SkeletonBlock className="h-4 w-3/5" />
      <SkeletonBlock className="h-3 w-2/3" />
      <SkeletonBlock className="h-[72px] self-stretch" />
    </Panel>
  );
}

/** Returns the PagedList props of the Attendance tab. */
export function useAttendanceTab(member, { isEnabled }) {
  const exemption = getAttendanceExemption(member, useToday());
  const query = useAttendance(member, { isEnabled: isEnabled && !exemption });
  const noDivisionsReason = query.data && `No divisions were held from ${formatWindow(query.data)}.`;

  return {
    query: buildRowQuery(exemption ? EXEMPT_QUERY : query, (attendance) =>
      attendance?.heldCount > 0 ? [{ id: 'attendance', attendance }] : [],
    ),
    renderRow: ({ attendance }) => <AttendanceSummary attendance={attendance} />,
    empty: { icon: 'info', title: 'No attendance figure', message: exemption ?? noDivisionsReason },
    skeleton: <AttendanceSkeleton />,
  };
}
