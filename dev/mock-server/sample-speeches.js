import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { PARTY_IDS } from '@/constants/parties';
import { groupByKey } from '@/lib/collections';
import { addDaysToDate } from '@/lib/date';
import { loadSnapshotRoster } from '@/store/snapshot';
import { findMember } from './member-format';
import { isSampleRecessDate } from './sample-recesses';

/** A speech is `{ id, debateId, debateTitle, date, house, section, memberId, html, attribution? }`. */

const HISTORY_DAY_COUNT = 240;
const DEBATES_PER_DAY = 20;
const SPEECHES_PER_DEBATE = 9;
// A prime above either House's size, so consecutive speeches cycle through every member.
const MEMBER_STRIDE = 2_003;
const SECTIONS = {
  commons: ['Commons Chamber', 'Commons Chamber', 'Westminster Hall'],
  lords: ['Lords Chamber', 'Lords Chamber', 'Grand Committee'],
};

export const SAMPLE_TOPICS = [
  'Rural Bus Services',
  'Flood Defences',
  'NHS Dentistry',
  'Affordable Housing',
  'School Funding',
  'Energy Prices',
  'Water Quality in Rivers',
  'Support for Small Businesses',
  'Rail Fares and Timetables',
  'Social Care',
  'Broadband Coverage',
  'Farming and Food Security',
  'Public Libraries',
];

const COLUMN_NUMBER = '<span id="412" class="column-number" data-column-number="412"></span>';

function buildSpeechTexts(topic) {
  const subject = topic.replace(/\b[A-Z][a-z]+/g, (word) => word.toLowerCase());
  const paragraphs = [
    `Sample text, which no member said. A real speech on ${subject} would open by thanking the member who secured the debate, and would say why the subject matters.`,
    `Sample text, which no member said. A real intervention would ask the Minister what the Government plan to do about ${subject}, and by when.`,
    `Sample text, which no member said. A real contribution would quote the <em>Sample Report</em> on ${subject}, ${COLUMN_NUMBER}with figures for research &amp; development in each nation and region.`,
    `Sample text, which no member said. It would go on to describe cases that people have raised in letters and meetings, answer points made earlier in the debate, and end with three questions for the Minister on ${subject}.`,
  ];
  return [[1], [0, 2, 3], [2, 3], [3, 0, 2, 1]].map((indexes) =>
    indexes.map((index) => paragraphs[index]).join('\r\n\r\n'),
  );
}

const SPEECH_TEXTS = SAMPLE_TOPICS.map(buildSpeechTexts);

const formatGuid = (group, serial) =>
  `${String(group).padStart(8, '0')}-0000-4000-8000-${String(serial).padStart(12, '0')}`;

/** Returns Mondays to Thursdays before `today`, newest first, without the recesses. */
export function listSampleSittingDates(today) {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => addDaysToDate(today, -1 - index)).filter(
    (date) => !isSampleRecessDate(date) && [1, 2, 3, 4].includes(getDay(parseISO(date))),
  );
}

function generateHouseSpeeches(house, members, dates) {
  const group = house === 'commons' ? 1 : 2;
  return Array.from({ length: dates.length * DEBATES_PER_DAY * SPEECHES_PER_DEBATE }, (_, index) => {
    const debateIndex = Math.floor(index / SPEECHES_PER_DEBATE);
    const topicIndex = debateIndex % SAMPLE_TOPICS.length;
    const texts = SPEECH_TEXTS[topicIndex];
    const member = members[(index * MEMBER_STRIDE + Math.floor(index / members.length)) % members.length];
    const date = dates[Math.floor(debateIndex / DEBATES_PER_DAY)];
    // Sinn Féin's MPs do not take their seats.
    if (date < member.startDate || member.partyId === PARTY_IDS.sinnFein) return null;
    return {
      id: formatGuid(group, index),
      debateId: formatGuid(10 + group, debateIndex),
      debateTitle: `Sample debate: ${SAMPLE_TOPICS[topicIndex]}`,
      date,
      house,
      section: SECTIONS[house][debateIndex % SECTIONS[house].length],
      memberId: member.id,
      html: texts[index % texts.length],
    };
  }).filter(Boolean);
}

const speechesByToday = new Map();

/** Returns about 30 speeches for each snapshot member. The result is shared between servers: do not modify it. */
export function getSampleSpeeches(today) {
  if (!speechesByToday.has(today)) {
    const dates = listSampleSittingDates(today);
    const membersByHouse = groupByKey(loadSnapshotRoster().members, ({ house }) => house);
    speechesByToday.set(
      today,
      [...membersByHouse].flatMap(([house, members]) => generateHouseSpeeches(house, members, dates)),
    );
  }
  return speechesByToday.get(today);
}

/** Adds a speech by `fields.memberId`, dated today unless `fields` says otherwise, and returns it. */
export function addSpeech(state, fields) {
  const { house } = findMember(state, fields.memberId);
  const serial = state.addedSpeeches.length;
  const speech = {
    id: formatGuid(3, serial),
    debateId: formatGuid(13, serial),
    debateTitle: `Sample debate: ${SAMPLE_TOPICS[0]}`,
    date: state.today,
    house,
    section: SECTIONS[house][0],
    html: SPEECH_TEXTS[0][1],
    ...fields,
  };
  state.addedSpeeches.unshift(speech);
  return speech;
}
