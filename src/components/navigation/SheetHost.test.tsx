import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { useOpenSheetCount } from '@/stores/openSheets';
import { useIsScreenReaderEnabled } from '@/stores/screenReader';

import { SheetHost } from './SheetHost';

function renderWithScreenReader(openSheetCount: number) {
  useIsScreenReaderEnabled.setState(true);
  useOpenSheetCount.setState(openSheetCount);
  render(
    <SheetHost>
      <Text>Feed</Text>
    </SheetHost>,
  );
}

test('a screen reader reaches the screen while no sheet is open', () => {
  renderWithScreenReader(0);

  expect(screen.getByText('Feed')).toBeOnTheScreen();
});

test('a screen reader does not reach the screen behind a sheet', () => {
  renderWithScreenReader(1);

  expect(screen.queryByText('Feed')).toBeNull();
});
