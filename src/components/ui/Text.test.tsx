import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

test('Urdu text in the English interface gets the Urdu font and direction', () => {
  render(<Text>اسکالرشپ</Text>);

  expect(screen.getByText('اسکالرشپ')).toHaveStyle({
    fontFamily: 'NotoNaskhArabic_400Regular',
    fontSize: 16,
    lineHeight: 26,
    writingDirection: 'rtl',
  });
});

test('a selectable Urdu paragraph is right-aligned in the English interface', () => {
  render(<Text selectable>اسکالرشپ</Text>);

  expect(screen.getByText('اسکالرشپ')).toHaveStyle({ textAlign: 'right' });
});

test('start alignment allows for the native swap of left and right', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  usePreferencesStore.setState({ language: 'ur' });

  render(<Text>Quetta</Text>);

  expect(screen.getByText('Quetta')).toHaveStyle({ textAlign: 'left', writingDirection: 'ltr' });
});

test('the dark preference overrides the system scheme', () => {
  usePreferencesStore.setState({ themePreference: 'dark' });

  render(<Text>Quetta</Text>);

  expect(screen.getByText('Quetta')).toHaveStyle({ color: '#F1F5F9' });
});

test('aria-live sets the native live region', () => {
  render(<Text aria-live="polite">3 results</Text>);

  expect(screen.getByText('3 results')).toHaveProp('accessibilityLiveRegion', 'polite');
});
