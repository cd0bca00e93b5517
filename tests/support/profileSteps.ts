import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from './interactions';

export async function continueToStep(step) {
  await pressButton('Continue');
  await screen.findByRole('heading', { name: `Step ${step} of 8` });
}

/** Leaves onboarding at step 3. */
export async function completeRequiredSteps(handle) {
  await typeText('Name', 'Sample User');
  await typeText('Handle', handle);
  await continueToStep(2);
  await pressButton('City');
  await typeText('Search city or district', 'Turbat');
  fireEvent.press(await screen.findByRole('radio', { name: 'Turbat' }));
  await continueToStep(3);
}
