import { HOUSES } from '@/constants/houses';
import { countLobbyNames } from './division-voters';
import { formatQuantity } from './format';

const RESULT_NOTES = {
  commons: {
    tied: 'The Chair’s casting vote decides a tie. The official record says how it was cast.',
    inquorate: 'The Commons needs 40 MPs to take part, counting the tellers and the Chair.',
  },
  lords: {
    tied: 'The rules of the House decide a tie. The official record gives the outcome.',
    inquorate: 'The Lords needs 30 peers to vote on a bill or regulations.',
  },
};

/** Returns the sentence that explains a result with no winner, or null. */
export const getResultNote = ({ house, result }) => RESULT_NOTES[house][result] ?? null;

/** Returns 'by 309 votes', 'provisional' where there is no official figure, or null when no side won. */
export function formatMargin({ result, ayeCount, noCount, isProvisional }) {
  if (isProvisional) return 'provisional';
  return result === 'aye' || result === 'no'
    ? `by ${formatQuantity(Math.abs(ayeCount - noCount), 'vote')}`
    : null;
}

/** 'Aye 264, No 90' */
export function formatTally({ house, ayeCount, noCount }) {
  return `${HOUSES[house].ayeLabel} ${ayeCount}, ${HOUSES[house].noLabel} ${noCount}`;
}

/** Returns the line that explains a tally that is provisional or differs from the names, else null. */
export function getCountNote(division, voters) {
  if (division.isProvisional) {
    return 'Provisional: this tally counts the published names. The official figures and the tellers load when you’re online.';
  }
  const ayeCount = countLobbyNames(voters, 'aye');
  const noCount = countLobbyNames(voters, 'no');
  if (ayeCount === division.ayeCount && noCount === division.noCount) return null;
  const nameTally = formatTally({ house: division.house, ayeCount, noCount });
  return `The tally is the official count. The dots and party figures follow the published names, which differ (${nameTally}).`;
}

/** Returns the line that explains who has a seat in the replay. */
export function getSeatNote({ house, isProvisional }) {
  if (house === 'lords')
    return 'The seats are a diagram of the peers who voted. The Lords lists no one else.';
  return isProvisional
    ? 'The seats are a diagram. Faded seats are MPs who aren’t named in either lobby.'
    : 'The seats are a diagram. Faded seats are MPs with no vote recorded, which may be pairing, illness or abstention.';
}
