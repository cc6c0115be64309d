export const COMMONS_SEAT_COUNT = 650;

/** User-facing terms and theme tokens of each House, keyed by the `house` value of our records. */
export const HOUSES = {
  commons: {
    name: 'Commons',
    memberNoun: 'MP',
    memberNounPlural: 'MPs',
    speakerTitle: 'Speaker',
    ayeLabel: 'Aye',
    noLabel: 'No',
    linkTone: 'link',
  },
  lords: {
    name: 'Lords',
    memberNoun: 'peer',
    memberNounPlural: 'peers',
    speakerTitle: 'Lord Speaker',
    ayeLabel: 'Content',
    noLabel: 'Not Content',
    linkTone: 'lordsLink',
  },
};
