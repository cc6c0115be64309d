import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { HOUSES } from '@/constants/houses';
import { useTheme } from '@/hooks/use-theme';
import { computePartyBreakdown, getNonVotingReason } from '@/lib/division-voters';
import { getDivisionVotersPath } from '@/lib/routes';

// Equal widths align the figures in columns.
const COUNT_CLASSES = {
  commons: { aye: 'min-w-14', no: 'min-w-14' },
  lords: { aye: 'min-w-[78px]', no: 'min-w-[104px]' },
};

function SideCount({ house, side, count }) {
  const label = side === 'aye' ? HOUSES[house].ayeLabel : HOUSES[house].noLabel;
  return (
    <Text
      variant={count > 0 ? 'captionStrong' : 'caption'}
      tone={count > 0 ? side : 'secondary'}
      isTabular
      className={`text-right ${COUNT_CLASSES[house][side]}`}
    >
      {`${count} ${label}`}
    </Text>
  );
}

/** One row for each party, which opens its members. */
export function PartyBreakdown({ division, voters }) {
  const router = useRouter();
  const { getPartyColor } = useTheme();
  const { house } = division;
  return (
    <RowGroup>
      {computePartyBreakdown(voters).map(({ party, ayeCount, noCount }) => {
        const reason = ayeCount + noCount === 0 ? getNonVotingReason({ party }) : null;
        const counts = (
          <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
            <SideCount house={house} side="aye" count={ayeCount} />
            <SideCount house={house} side="no" count={noCount} />
            <Icon name="chevron-right" size={18} tone="secondary" />
          </View>
        );
        return (
          <ListRow
            key={party.id}
            leading={<ColorDot color={getPartyColor(party)} />}
            title={party.name}
            subtitle={reason}
            trailing={reason ? null : counts}
            onPress={() => router.push(getDivisionVotersPath(division, party.id))}
          />
        );
      })}
    </RowGroup>
  );
}
