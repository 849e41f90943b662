import { router } from 'expo-router';
import { Fragment } from 'react';

import {
  AppBar,
  Row,
  RowGroup,
  type RowProps,
  Screen,
  ScreenTitle,
  SectionLabel,
} from '@/components/design-system';

const SECTIONS: { label: string; rows: RowProps[] }[] = [
  {
    label: 'What others see',
    rows: [
      {
        icon: 'eye-off',
        title: 'Free or not, never why',
        subtitle:
          'People in a plan see whether its suggested times suit you. They never see your calendar.',
      },
      {
        icon: 'user',
        title: 'Your name and photo',
        subtitle: 'An organizer sees your number or handle only if they entered it themselves.',
      },
    ],
  },
  {
    label: 'What we keep',
    rows: [
      {
        icon: 'calendar',
        iconTone: 'success',
        title: 'Only when you’re busy',
        subtitle: 'We never store event titles, places or guests from your calendars.',
      },
      {
        icon: 'message-circle',
        iconTone: 'success',
        title: 'Messages, for 30 days',
        subtitle: 'We read only what you send to Whenabouts, and then erase the text.',
      },
      {
        icon: 'users',
        iconTone: 'success',
        title: 'The people you invite',
        subtitle: 'The rest of your address book stays on your phone.',
      },
    ],
  },
  {
    label: 'Our promise',
    rows: [
      {
        icon: 'lock',
        iconTone: 'accent',
        title: 'Encrypted on the way',
        subtitle: 'Everything between this app and Whenabouts travels encrypted.',
      },
      {
        icon: 'heart',
        iconTone: 'accent',
        title: 'Free, with no catch',
        subtitle: 'No fees, purchases, ads or trackers. We don’t sell your data.',
      },
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<AppBar />}>
      <ScreenTitle title="Your privacy" />
      {SECTIONS.map(({ label, rows }) => (
        <Fragment key={label}>
          <SectionLabel label={label} />
          <RowGroup>
            {rows.map((row) => (
              <Row key={row.title} {...row} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <RowGroup>
        <Row
          icon="trash-2"
          iconTone="error"
          title="Delete my data"
          subtitle="Whenever you like"
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
    </Screen>
  );
}
