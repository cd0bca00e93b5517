import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { Submission } from '@/api/generated';
import { addDays, getToday } from '@/utils/dates';
import { buildCriteria, buildEducationEntry } from '@tests/factories/criteria';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

test('approved criteria that a profile meets show in For you and on Detail', async () => {
  const interest = randomUUID().slice(0, 8);
  const title = `Coastal grant ${interest}`;
  const user = await signIn();
  await callApi(user, 'PUT', '/me/profile', {
    handle: `user_${interest}`,
    displayName: 'Sample User',
    city: 'pasni',
    domicileDistrict: 'kech',
    dob: addDays(getToday(), -20 * 365),
    education: [buildEducationEntry()],
    interests: [interest],
  });
  const { id, version } = await callApi<Submission>(await signIn(), 'POST', '/opportunities', {
    category: 'scholarship',
    title,
    description: 'Pays the tuition of students from the coastal districts.',
    city: 'pasni',
    mode: 'onsite',
    deadline: addDays(getToday(), 20),
    applyUrl: `https://example.org/${interest}`,
    criteria: buildCriteria({
      domicileDistricts: ['gwadar', 'kech'],
      maxAge: 22,
      minEducationLevel: 'intermediate',
    }),
    acceptsPostingRules: true,
  });
  await callApi(await signIn('moderator'), 'POST', `/moderation/opportunities/${id}/approve`, {
    version,
  });
  await launchApp({ url: '/', signedInAs: user });

  fireEvent.press(await screen.findByRole('button', { name: 'For you' }));
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${title}.*You match`) }));

  expect(await screen.findByLabelText('Domicile: Gwadar or Kech, met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Age 22 or under on the deadline, met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Intermediate or higher, met')).toBeOnTheScreen();
});
