import { render, screen } from '@testing-library/react-native';

import { FlagNotice } from './FlagNotice';
import { LinkHostBar } from './LinkHostBar';

const duplicate = {
  id: 'other',
  title: 'Other post',
  status: 'live',
  createdAt: '2030-01-04T08:00:00Z',
};

test.each([
  ['https://example.org/apply', null, 'Same link as another post'],
  ['Other posts', null, 'Looks like another post'],
  ['https://example.org/apply', 'fake', 'Looks like a post that was removed as fake'],
])(
  'a duplicate by %s with archive reason %s reads "%s"',
  (matchedText, archiveReason, expected) => {
    const flag = {
      code: 'duplicate_opportunity',
      matchedText,
      duplicate: { ...duplicate, archiveReason },
    };

    render(<FlagNotice flag={flag} />);

    expect(screen.getByText(expected)).toBeVisible();
  },
);

test('matched Urdu text has Urdu quotation marks', () => {
  render(
    <FlagNotice flag={{ code: 'personal_payment', matchedText: 'فیس بھیجیں', duplicate: null }} />,
  );

  expect(screen.getByText('”فیس بھیجیں“')).toBeVisible();
});

test('an overlong host loses its start and keeps its domain', () => {
  render(<LinkHostBar applyUrl={`https://jobs.gov.pk.${'portal.'.repeat(20)}example.org/`} />);

  expect(screen.getByText(/^Link opens .?…[a-z.]+\.example\.org.?$/)).toBeVisible();
});
