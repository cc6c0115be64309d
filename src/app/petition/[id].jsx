import { useLocalSearchParams } from 'expo-router';
import { ConstituencySignatures } from '@/components/petition/constituency-signatures';
import { PetitionHero } from '@/components/petition/petition-hero';
import { PetitionMilestones } from '@/components/petition/petition-milestones';
import { DebateSection, ResponseSection, TextSection } from '@/components/petition/petition-sections';
import { HeroSkeleton } from '@/components/ui/hero-skeleton';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { PendingView, RecordView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useToday } from '@/hooks/use-device';
import { usePetition } from '@/hooks/use-petitions';
import { formatShortDate } from '@/lib/date';
import { getPetitionUrl } from '@/lib/petition';
import { parseRouteId } from '@/lib/routes';

const NOT_FOUND = {
  title: 'Petition not found',
  message: 'It may have been removed, or the link may be mistyped.',
};

function PetitionDetail({ query }) {
  const petition = query.data;
  const today = useToday();
  return (
    <>
      <PetitionHero petition={petition} today={today} />
      {petition.state !== 'rejected' && (
        <>
          <PetitionMilestones petition={petition} today={today} />
          <ConstituencySignatures query={query} />
        </>
      )}
      <TextSection title="Why it was rejected" texts={[petition.rejectionReason]} />
      <TextSection
        title="The petition"
        hint={petition.openedDate && `Opened ${formatShortDate(petition.openedDate)}`}
        texts={[petition.background, petition.details]}
      />
      <TextSection title="Note from the Petitions Committee" texts={[petition.committeeNote]} />
      <ResponseSection petition={petition} />
      <DebateSection petition={petition} />
    </>
  );
}

function PetitionBody({ petitionId }) {
  const query = usePetition(petitionId);
  return (
    <ScrollBody onRefresh={query.refresh}>
      <RecordView query={query} skeleton={<HeroSkeleton />} notFound={NOT_FOUND}>
        {() => <PetitionDetail query={query} />}
      </RecordView>
    </ScrollBody>
  );
}

export default function PetitionScreen() {
  const petitionId = parseRouteId(useLocalSearchParams().id);
  return (
    <Screen
      title="Petition"
      headerRight={petitionId && <OfficialLinkButton url={getPetitionUrl(petitionId)} />}
    >
      {petitionId ? (
        <PetitionBody petitionId={petitionId} />
      ) : (
        <ScrollBody>
          <PendingView query={{ status: 'notFound' }} notFound={NOT_FOUND} />
        </ScrollBody>
      )}
    </Screen>
  );
}
