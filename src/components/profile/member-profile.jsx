import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ProfileHeader } from '@/components/member/profile-header';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { PagedList } from '@/components/ui/paged-list';
import { PillGroup } from '@/components/ui/pill-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useScrollProps } from '@/components/ui/use-scroll-props';
import { useMemberElectionResult, useMemberEmail } from '@/hooks/use-member';
import { getMemberWebUrl } from '@/lib/member';
import { useAttendanceTab } from './attendance-tab';
import { useCareerTab } from './career-tab';
import { useInterestsTab } from './interests-tab';
import { useQuestionsTab } from './questions-tab';
import { useSpeechesTab } from './speeches-tab';
import { usePinnedHeader } from './use-pinned-header';
import { useVotesTab } from './votes-tab';

const TABS = [
  { value: 'votes', label: 'Votes' },
  { value: 'attendance', label: 'Attendance' },
  { value: 'questions', label: 'Questions' },
  { value: 'interests', label: 'Interests' },
  { value: 'career', label: 'Career & Bio' },
  { value: 'speeches', label: 'Speeches' },
];

const MIN_STRIP_HEIGHT = 54;
const STRIP_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 };
const TITLE_STYLE = { flex: 1 };

function TopBarContent({ member, titleStyle }) {
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <Animated.View aria-hidden style={[TITLE_STYLE, titleStyle]}>
        <Text variant="heading" numberOfLines={1}>
          {member.name}
        </Text>
      </Animated.View>
      <OfficialLinkButton url={getMemberWebUrl(member.id)} />
    </View>
  );
}

/**
 * `memberQuery` is a ready result of useMember. All tabs share one list, so the header stays mounted, and each tab
 * keeps its loaded pages while another is shown.
 */
export function MemberProfile({ memberQuery }) {
  const { data: member, isSettled } = memberQuery;
  const contact = useMemberEmail(member);
  const election = useMemberElectionResult(member);
  const {
    listRef,
    headerHeight,
    stripStyle,
    titleStyle,
    handleHeaderLayout,
    scrollPastHeader,
    scrollToFirstRow,
  } = usePinnedHeader();
  const { contentContainerStyle } = useScrollProps();
  const [stripHeight, setStripHeight] = useState(MIN_STRIP_HEIGHT);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [selectedTab, setSelectedTab] = useState('votes');
  const [openedTabs, setOpenedTabs] = useState({ votes: true });

  const isOpened = (name) => openedTabs[name] === true;
  // Votes and attendance depend on the member's dates and status, which the snapshot may have wrong.
  const tabs = {
    votes: useVotesTab(member, { isEnabled: isSettled, onSearchFocus: scrollPastHeader }),
    attendance: useAttendanceTab(member, { isEnabled: isSettled && isOpened('attendance') }),
    questions: useQuestionsTab(member, { isEnabled: isOpened('questions') }),
    interests: useInterestsTab(member, { isEnabled: isOpened('interests') }),
    career: useCareerTab(member, { isEnabled: isOpened('career'), electionResult: election.result }),
    speeches: useSpeechesTab(member, { isEnabled: isOpened('speeches') }),
  };
  const tab = tabs[selectedTab];

  function selectTab(name) {
    scrollToFirstRow();
    setSelectedTab(name);
    setOpenedTabs({ ...openedTabs, [name]: true });
  }

  const refreshProfile = () =>
    Promise.all([memberQuery, contact, election, tab.query].map(({ refresh }) => refresh()));

  return (
    <Screen headerRight={<TopBarContent member={member} titleStyle={titleStyle} />}>
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        {/* The strip precedes the list so that a screen reader reaches it without passing every row. */}
        <Animated.View
          style={[STRIP_STYLE, stripStyle]}
          onLayout={(event) => setStripHeight(event.nativeEvent.layout.height)}
        >
          <View className="bg-background px-4 pb-1.5 pt-1">
            <PillGroup
              label="Profile sections"
              options={TABS}
              value={selectedTab}
              onChange={selectTab}
              house={member.house}
            />
          </View>
        </Animated.View>
        <PagedList
          {...tab}
          header={
            <>
              <View className="pb-0.5" onLayout={handleHeaderLayout} style={{ marginBottom: stripHeight }}>
                <ProfileHeader
                  member={member}
                  email={contact.email}
                  electionResult={election.result}
                  savedDate={memberQuery.notice && memberQuery.asOf}
                />
              </View>
              {tab.header}
            </>
          }
          listProps={{
            ref: listRef,
            onRefresh: refreshProfile,
            // Focusing the search field scrolls the list, so only a drag may close the keyboard.
            keyboardDismissMode: 'none',
            onScrollBeginDrag: Keyboard.dismiss,
            // A short tab is still tall enough to keep the strip pinned.
            contentContainerStyle: { ...contentContainerStyle, minHeight: viewportHeight + headerHeight },
          }}
        />
      </View>
    </Screen>
  );
}
