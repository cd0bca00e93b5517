import { fireEvent, screen } from '@testing-library/react-native';

import { enterPin } from '@tests/support/enterPin';
import { pressButton, typeText } from '@tests/support/interactions';
import { completeRequiredSteps, continueToStep } from '@tests/support/profileSteps';

import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

async function completeOptionalSteps() {
  await pressButton('Add education');
  await typeText('School, college or university', 'University of Turbat');
  await pressButton('Level');
  fireEvent.press(await screen.findByRole('radio', { name: "Bachelor's" }));
  await typeText('Start year', '۲۰۲۳');
  await continueToStep(4);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Scholarships' }));
  await continueToStep(5);
  await typeText('Phone', '0300 0000000');
  await continueToStep(6);
  for (const name of ['Name', 'Education', 'Phone']) {
    fireEvent.press(screen.getByRole('switch', { name }));
  }
  await continueToStep(7);
}

test('a new user completes the 8 steps and gets an ID whose link opens the public page', async () => {
  const user = await signIn();
  const app = await launchApp({ url: '/id', signedInAs: user });

  await pressButton('Create my ID');
  await completeRequiredSteps(`user_${user.userId.slice(0, 8)}`);
  await completeOptionalSteps();
  await enterPin('0042');
  await screen.findByText('Enter it again');
  await enterPin('0042');
  await screen.findByRole('heading', { name: 'Step 8 of 8' });
  await pressButton('Open My ID');
  await pressButton('Copy link');

  const publicCode = screen.getByTestId('public-code').children.join('').replace(/\s/g, '');
  const sharePath = new URL(app.services.clipboard.text).pathname;
  expect(publicCode).toMatch(/^[A-Z0-9]{8}$/);
  expect(screen.getByRole('img', { name: /QR code/ })).toBeOnTheScreen();
  expect(sharePath).toBe(`/p/${publicCode}`);

  await app.restart({ url: sharePath });

  expect(await screen.findByRole('heading', { name: 'Public ID' })).toBeOnTheScreen();
  expect(await screen.findByText('Sample User')).toBeOnTheScreen();
  expect(screen.getByText(/Bachelor's\s+Since 2023/)).toBeOnTheScreen();
  expect(screen.getByText(/\+92 300 0000000/)).toBeOnTheScreen();
});
