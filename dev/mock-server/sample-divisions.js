import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { PARTY_IDS, SPEAKER_PARTY_IDS } from '@/constants/parties';
import { addDaysToDate } from '@/lib/date';
import { compareDivisions, isVoteForSide } from '@/lib/division';
import { loadSnapshotRoster } from '@/store/snapshot';
import { getSnapshotDivision, listSnapshotDivisions } from '@/store/snapshot-divisions';
import { buildMockDivision, listSittingMembers } from './division-records';
import { isSampleRecessDate } from './sample-recesses';

/** A year of divisions. Each depends only on its date, so an id means the same division after a restart. */

const DAY_COUNT = 365;
const ID_EPOCH = parseISO('2020-01-01');
const IDS_PER_DAY = 4;
const TELLER_COUNT = 2;
const DISSENT_PERCENT = 1;
const TURNOUT_PERCENTS = { commons: 78, lords: 45 };
/** The number of divisions on each day from Monday. */
const DAILY_COUNTS = { commons: [2, 3, 2], lords: [1, 1, 2] };

const SUBJECTS = ['Housing', 'Railways', 'Clean Water', 'Schools', 'Digital Services', 'Farming', 'Energy'];
const QUESTIONS = [
  { isGovernmentAye: false, buildTitle: (bill) => `${bill}: Reasoned Amendment to Second Reading` },
  { isGovernmentAye: true, buildTitle: (bill) => `${bill}: Second Reading` },
  { isGovernmentAye: false, buildTitle: (bill) => `${bill} Report Stage: New Clause 6` },
  { isGovernmentAye: true, buildTitle: (bill) => `${bill}: Third Reading` },
  { isGovernmentAye: true, buildTitle: (bill) => `${bill}: motion to disagree with Lords Amendment 2` },
];

/** Returns a repeatable value from 0 to 99 for two integers. */
const computePercentile = (first, second) => (((first * 7_919 + 13) * (second * 104_729 + 7)) % 10_007) % 100;

function canVote({ status, partyId, isDeputySpeaker }) {
  return (
    status === 'active' && !isDeputySpeaker && ![...SPEAKER_PARTY_IDS, PARTY_IDS.sinnFein].includes(partyId)
  );
}

function buildSampleDivision({ id, house, date }, voters) {
  const { isGovernmentAye, buildTitle } = QUESTIONS[id % QUESTIONS.length];
  const bill = `Sample ${SUBJECTS[Math.floor(id / IDS_PER_DAY) % SUBJECTS.length]} Bill`;
  const ayeIds = [];
  const noIds = [];
  for (const { id: memberId, partyId } of voters) {
    const percentile = computePercentile(id, memberId);
    if (percentile >= TURNOUT_PERCENTS[house]) continue;
    const isPartyWithGovernment =
      partyId === PARTY_IDS.labour ||
      (partyId !== PARTY_IDS.conservative && computePercentile(id, partyId) < 35);
    const isWithGovernment = percentile < DISSENT_PERCENT ? !isPartyWithGovernment : isPartyWithGovernment;
    (isWithGovernment === isGovernmentAye ? ayeIds : noIds).push(memberId);
  }
  const ayeTellerIds = ayeIds.splice(-TELLER_COUNT);
  const noTellerIds = noIds.splice(-TELLER_COUNT);
  const title = house === 'commons' ? buildTitle(bill) : bill;
  return buildMockDivision({ id, house, date, title, ayeIds, noIds, ayeTellerIds, noTellerIds });
}

function convertBundledDivision(summary) {
  const { id, house, date, title, ayeCount, noCount } = summary;
  const { voterGroups } = getSnapshotDivision(summary);
  const listIds = (isIncluded) =>
    voterGroups.flatMap(({ vote, memberIds }) => (isIncluded(vote) ? memberIds : []));
  return buildMockDivision({
    id,
    house,
    date,
    title,
    ayeCount,
    noCount,
    ayeIds: listIds((vote) => vote !== 'teller_aye' && isVoteForSide(vote, 'aye')),
    noIds: listIds((vote) => vote !== 'teller_no' && isVoteForSide(vote, 'no')),
    ayeTellerIds: listIds((vote) => vote === 'teller_aye'),
    noTellerIds: listIds((vote) => vote === 'teller_no'),
  });
}

/** Commons numbers run through a session, here the calendar year; Lords numbers restart each day. */
function assignNumbers(divisions, house) {
  const countsByPeriod = new Map();
  for (const division of [...divisions].reverse()) {
    const period = house === 'commons' ? division.date.slice(0, 4) : division.date;
    division.number = (countsByPeriod.get(period) ?? 0) + 1;
    countsByPeriod.set(period, division.number);
  }
  return divisions;
}

/** Returns the mock divisions of `house` up to `today`, newest first: the bundled ones, and samples on other dates. */
export function createSampleDivisions({ house, today }) {
  const members = loadSnapshotRoster().members.filter(canVote);
  const bundled = listSnapshotDivisions(house);
  const isBundledDate = (date) =>
    bundled.length > 0 && date >= bundled.at(-1).date && date <= bundled[0].date;
  const divisions = bundled.filter(({ date }) => date <= today).map(convertBundledDivision);

  for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset += 1) {
    const date = addDaysToDate(today, -dayOffset);
    const divisionCount = DAILY_COUNTS[house][getISODay(parseISO(date)) - 1];
    if (!divisionCount || isSampleRecessDate(date) || isBundledDate(date)) continue;
    const voters = listSittingMembers(members, { house, date });
    const firstId = IDS_PER_DAY * differenceInCalendarDays(parseISO(date), ID_EPOCH);
    for (let index = 0; index < divisionCount; index += 1) {
      divisions.push(buildSampleDivision({ id: firstId + index, house, date }, voters));
    }
  }
  return assignNumbers(divisions.sort(compareDivisions), house);
}
