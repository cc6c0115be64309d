import { Fragment } from 'react';
import { NoticeHero } from '@/components/settings/notice-hero';
import { StatementRow } from '@/components/settings/statement-row';
import { IconTile } from '@/components/ui/icon-tile';
import { RowGroup } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';

/** Every statement here is a promise about src/api and src/store: change them together. */
const SECTIONS = [
  {
    title: 'Sent to Parliament',
    statements: [
      {
        icon: 'user',
        title: 'Whose profile you open',
        text: 'Opening a profile asks Parliament for that member’s photo and record. It doesn’t say whether they are your MP.',
      },
      {
        icon: 'bell',
        title: 'Your MP, if alerts are on',
        text: 'Your phone asks Parliament about that member every few hours, and when you open the app. That suggests which constituency you live in. Alerts are made on your phone, with no push service.',
      },
      {
        icon: 'search',
        title: 'What you search for and open',
        text: 'Words that you use to search votes or debates, the filters that you choose, and the records that you open. Searches of the seating charts, the map and bill titles stay on your phone.',
      },
      {
        icon: 'refresh-cw',
        title: 'Requests for updates',
        text: 'Members, recent votes and the weekly digest. These requests don’t depend on who your MP is.',
      },
    ],
  },
  {
    title: 'Sent to postcodes.io',
    statements: [
      {
        icon: 'map-pin',
        title: 'Your postcode, when you look it up',
        text: 'Greenbench keeps only the constituency, never the postcode. Choose from the list instead and nothing is sent.',
      },
    ],
  },
  {
    title: 'Seen by both',
    statements: [
      {
        icon: 'globe',
        title: 'Your internet address',
        text: 'Like any website, each service sees your IP address and basic details such as your phone’s system. Their own privacy policies apply. Greenbench adds nothing that identifies you.',
      },
    ],
  },
  {
    title: 'Kept on your phone',
    statements: [
      {
        icon: 'smartphone',
        title: 'Your constituency and settings',
        text: 'With saved copies of the records and photos that you open, and a list of what you’ve been alerted to. Deleting the app removes them all.',
      },
      {
        icon: 'mail',
        title: 'What you write and share',
        text: 'Emails go through your own mail app, and a digest goes only to the app that you share it with. Greenbench keeps no copy.',
      },
    ],
  },
];

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollBody>
        <NoticeHero
          overline="No account, ads or tracking"
          title="We collect nothing"
          message="Greenbench has no server of its own. Your phone talks directly to Parliament and to one postcode service."
        />
        {SECTIONS.map(({ title, statements }) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <RowGroup>
              {statements.map(({ icon, ...statement }) => (
                <StatementRow key={statement.title} leading={<IconTile name={icon} />} {...statement} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
