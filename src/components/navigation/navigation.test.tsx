import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import TabsLayout from '@/app/(tabs)/_layout';
import NotFoundScreen from '@/app/+not-found';
import { Button, StackHeader, Text, UnsavedChangesSheet } from '@/components/ui';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';

import { CrashScreen } from './CrashScreen';

function DirtyFormScreen() {
  const guard = useUnsavedChangesGuard(true);

  function saveForm() {
    guard.allowLeaving();
    router.back();
  }

  return (
    <>
      <StackHeader />
      <Button label="Save" onPress={saveForm} />
      <UnsavedChangesSheet guard={guard} />
    </>
  );
}

function renderRoutes(initialUrl = '/', extraRoutes = {}) {
  return renderRouter(
    {
      _layout: () => <Stack screenOptions={{ headerShown: false }} />,
      '(tabs)/_layout': TabsLayout,
      '(tabs)/index': () => null,
      '(tabs)/saved': () => null,
      '(tabs)/organizations': () => null,
      '(tabs)/id': () => null,
      submit: DirtyFormScreen,
      '+not-found': NotFoundScreen,
      ...extraRoutes,
    },
    { initialUrl },
  );
}

function pressButtons(...names: string[]) {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
}

test('pressing a tab selects it', () => {
  renderRoutes();

  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));

  expect(screen.getByRole('tab', { name: 'Saved' })).toBeSelected();
});

test('the centre tile opens the Submit form', () => {
  const { getPathname } = renderRoutes();

  pressButtons('Submit');

  expect(getPathname()).toBe('/submit');
});

test.each(['Back', 'Go to the feed'])('"%s" on an unknown deep link opens the feed', (name) => {
  const { getPathname } = renderRoutes('/unknown');

  pressButtons(name);

  expect(getPathname()).toBe('/');
});

test.each([
  [['Back', 'Keep editing'], '/submit'],
  [['Back', 'Discard'], '/'],
  [['Save'], '/'],
])('with unsaved changes, pressing %j ends at %s', (names, expected) => {
  const { getPathname } = renderRoutes();

  pressButtons('Submit', ...names);

  expect(getPathname()).toBe(expected);
});

test('the crash screen mounts the route again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getTitle = jest.fn((): string => {
    throw new Error('Render failed');
  });
  renderRoutes('/fragile', {
    fragile: { default: () => <Text>{getTitle()}</Text>, ErrorBoundary: CrashScreen },
  });

  getTitle.mockReturnValue('Recovered');
  await act(async () => pressButtons('Retry'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
