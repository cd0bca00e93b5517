import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Button } from '@/components/ui';
import { useAppliedPrompt } from '@/hooks/saved/useAppliedPrompt';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { AppliedPromptSheet } from './AppliedPromptSheet';
import { AppliedToggle } from './AppliedToggle';

const opportunity = buildOpportunity();

function ApplyScreen() {
  const scheduleAppliedPrompt = useAppliedPrompt();
  return (
    <>
      <Button label="Apply" onPress={() => scheduleAppliedPrompt(opportunity)} />
      <AppliedToggle opportunity={opportunity} />
      <AppliedPromptSheet />
    </>
  );
}

function renderApplyScreen(signedInAs = 'user-1') {
  AppState.addEventListener.mockClear();
  return renderWithProviders(<ApplyScreen />, { routes: createSavedItemRoutes(), signedInAs });
}

async function pressControl(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function applyAndReturn() {
  await pressControl('button', 'Apply');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
}

test('answering yes on return marks the opportunity as applied', async () => {
  await renderApplyScreen();

  await applyAndReturn();
  await pressControl('button', 'Yes, I applied');

  expect(screen.getByRole('switch', { name: "I've applied" })).toBeChecked();
});

test('the question is asked once per opportunity', async () => {
  await renderApplyScreen();
  await applyAndReturn();
  await pressControl('button', 'Not yet');

  await applyAndReturn();

  expect(screen.queryByText('Did you apply?')).toBeNull();
});

test('the question survives the app being closed while the browser is open', async () => {
  const { unmount } = await renderApplyScreen();
  await pressControl('button', 'Apply');
  unmount();

  await renderApplyScreen();

  expect(await screen.findByText('Did you apply?')).toBeOnTheScreen();
});

test('an opportunity marked as applied is not asked about', async () => {
  await renderApplyScreen();
  await pressControl('switch', "I've applied");

  await applyAndReturn();

  expect(screen.queryByText('Did you apply?')).toBeNull();
});

test('a visitor is not asked', async () => {
  await renderApplyScreen(null);

  await applyAndReturn();

  expect(screen.queryByText('Did you apply?')).toBeNull();
});

test('the toggle clears the applied mark', async () => {
  await renderApplyScreen();

  await pressControl('switch', "I've applied");
  await pressControl('switch', "I've applied");

  expect(screen.getByRole('switch', { name: "I've applied" })).not.toBeChecked();
});
