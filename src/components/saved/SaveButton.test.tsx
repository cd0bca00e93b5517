import { screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { AuthHost } from '@/components/auth/AuthHost';
import { OpportunityListCard } from '@/components/opportunities/OpportunityListCard';
import { useSaveQueueReplay } from '@/hooks/saved/useSaveQueueReplay';
import { useSaveQueue } from '@/offline/saveQueue';
import { useReminderSettings } from '@/stores/reminderSettings';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildSavedItem } from '@tests/factories/savedItem';
import { pressButton } from '@tests/support/interactions';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { SaveButton } from './SaveButton';

const opportunity = buildOpportunity({ title: 'Grant' });

function QueueReplay() {
  useSaveQueueReplay();
  return null;
}

function renderButtons(children, { savedItems = [], signedInAs = 'user-1' } = {}) {
  const routes = [
    ...createAuthRoutes({ id: 'user-1' }),
    ...createProfileRoutes(),
    ...createSavedItemRoutes({ opportunities: [opportunity], savedItems }),
  ];
  return renderWithProviders(
    <AuthHost>
      <QueueReplay />
      {children}
    </AuthHost>,
    { routes, signedInAs },
  );
}

function waitUntilSent() {
  return waitFor(() => expect(useSaveQueue.getState()['user-1']).toEqual([]));
}

test('a press shows the saved state at once and plays a haptic', async () => {
  const { services } = await renderButtons(<SaveButton opportunity={opportunity} />);

  await pressButton('Save Grant');

  expect(screen.getByRole('button', { name: 'Remove Grant from Saved' })).toBeSelected();
  expect(services.haptics.playedEffects).toEqual(['impact']);
  await waitUntilSent();
});

test('a visitor is asked to sign in, and the save then continues', async () => {
  const savedItems = [];
  await renderButtons(<SaveButton opportunity={opportunity} />, { savedItems, signedInAs: null });

  await pressButton('Save Grant');
  await pressButton('Sign in');

  await waitFor(() => expect(savedItems).toHaveLength(1));
  await waitUntilSent();
});

test('a save and its confirmation render no other card', async () => {
  const savedItem = buildSavedItem({ title: 'Course' });
  const otherOpportunities = [savedItem.opportunity, buildOpportunity()];
  const onOtherCardRender = jest.fn();
  await renderButtons(
    <>
      <OpportunityListCard opportunity={opportunity} />
      <Profiler id="otherCards" onRender={onOtherCardRender}>
        {otherOpportunities.map((other) => (
          <OpportunityListCard key={other.id} opportunity={other} />
        ))}
      </Profiler>
    </>,
    { savedItems: [savedItem] },
  );
  await screen.findByRole('button', { name: 'Remove Course from Saved' });
  onOtherCardRender.mockClear();

  await pressButton('Save Grant');
  await waitUntilSent();

  expect(onOtherCardRender).toHaveBeenCalledTimes(0);
});

test('a save does not render the component that holds the button', async () => {
  const Parent = jest.fn(() => <SaveButton opportunity={opportunity} />);
  await renderButtons(<Parent />);

  await pressButton('Save Grant');
  await waitUntilSent();

  expect(Parent).toHaveBeenCalledTimes(1);
});

test('a save asks for notification permission', async () => {
  const { services } = await renderButtons(<SaveButton opportunity={opportunity} />);

  await pressButton('Save Grant');
  await waitUntilSent();

  expect(services.localNotifications.permission).toBe('granted');
});

test('a save asks for no permission while reminders are off', async () => {
  useReminderSettings.setState({ isEnabled: false });
  const { services } = await renderButtons(<SaveButton opportunity={opportunity} />);

  await pressButton('Save Grant');
  await waitUntilSent();

  expect(services.localNotifications.permission).toBe('undetermined');
});
