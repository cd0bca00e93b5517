import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';

const CARD_NAME = /, (On-site|Online|Hybrid), /;

test('filtering by Scholarships and a city shows only matching opportunities', async () => {
  await launchApp();
  await screen.findAllByRole('button', { name: CARD_NAME });

  fireEvent.press(screen.getByRole('button', { name: 'Scholarships' }));
  fireEvent.press(screen.getByRole('button', { name: 'Location: All cities' }));
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Zhob');
  fireEvent.press(screen.getByRole('radio', { name: 'Zhob' }));

  await waitFor(() => {
    const cards = screen.getAllByRole('button', { name: CARD_NAME });
    const cityNames = cards.map(
      (card) => /, Scholarship, ([^,]+), /.exec(card.props.accessibilityLabel)?.[1],
    );
    expect(new Set(cityNames)).toEqual(new Set(['Zhob', 'All Balochistan']));
  });
});
