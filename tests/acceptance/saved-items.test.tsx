import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getPakistanInstant, getToday } from '@/utils/dates';
import { goOffline, goOnline } from '@tests/support/network';

import { callApi } from './support/backend';
import { launchWithGateway } from './support/launchWithGateway';
import { submitPendingOpportunity } from './support/pendingOpportunity';
import { signIn } from './support/signIn';

async function approveOpportunity({ id, version }) {
  const moderator = await signIn('moderator');
  await callApi(moderator, 'POST', `/moderation/opportunities/${id}/approve`, { version });
}

/** Opens Saved, on the real gateway, for a new user who has saved a new opportunity. */
async function launchWithSavedItem() {
  const [submitter, user] = [await signIn(), await signIn()];
  const opportunity = await submitPendingOpportunity(submitter);
  await approveOpportunity(opportunity);
  await callApi(user, 'POST', '/saved', { opportunityId: opportunity.id });

  const app = await launchWithGateway({ url: '/saved', signedInAs: user });
  await screen.findByText(opportunity.title);
  return { ...app, submitter, user, opportunity };
}

async function changeDeadline(submitter, { id }, deadline) {
  const { version } = await callApi(submitter, 'GET', `/me/submissions/${id}`);
  const edit = await callApi(submitter, 'PATCH', `/opportunities/${id}`, { version, deadline });
  await approveOpportunity(edit);
}

test('an approved change of deadline moves the reminders', async () => {
  const { services, submitter, opportunity } = await launchWithSavedItem();
  const deadline = addDays(getToday(), 20);

  await changeDeadline(submitter, opportunity, deadline);

  const expectedTimes = [addDays(deadline, -3), deadline].map((day) =>
    getPakistanInstant(day, 9).getTime(),
  );
  await waitFor(async () => {
    const reminders = await services.localNotifications.listScheduled();
    expect(reminders.map(({ triggerAtMs }) => triggerAtMs).sort()).toEqual(expectedTimes);
  });
});

test('a removal as fake puts a warning in the open list', async () => {
  const { opportunity } = await launchWithSavedItem();
  const path = `/moderation/opportunities/${opportunity.id}/archive`;

  await callApi(await signIn('moderator'), 'POST', path, { reason: 'fake' });

  expect(await screen.findByText('Removed as fake')).toBeOnTheScreen();
});

test('an unsave made offline reaches the server after a restart', async () => {
  const { user, opportunity, restart } = await launchWithSavedItem();
  await goOffline();
  fireEvent.press(screen.getByRole('button', { name: `Remove ${opportunity.title} from Saved` }));
  await screen.findByText('Nothing saved yet');
  await restart({ url: '/saved' });

  await goOnline();

  await waitFor(async () => expect((await callApi(user, 'GET', '/saved')).items).toEqual([]));
});
