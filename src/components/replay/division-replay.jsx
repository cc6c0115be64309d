import { Panel } from '@/components/ui/panel';
import { usePlayback } from '@/hooks/use-playback';
import { useMyMp } from '@/hooks/use-roster';
import { computeReplayLayout } from '@/lib/replay-layout';
import { PlaybackControls } from './playback-controls';
import { ReplayStage } from './replay-stage';
import { ResultBanner } from './result-banner';

/** `voters` is the result of listVoters for `division`. */
export function DivisionReplay({ division, voters }) {
  const myMp = useMyMp();
  const playback = usePlayback();
  const layout = computeReplayLayout(division, voters);
  return (
    <>
      <Panel>
        <ReplayStage
          division={division}
          layout={layout}
          progress={playback.progress}
          myMpId={myMp?.id ?? null}
        />
        <PlaybackControls playback={playback} house={division.house} />
      </Panel>
      <ResultBanner division={division} hasEnded={playback.hasEnded} onSkip={() => playback.seek(1)} />
    </>
  );
}
