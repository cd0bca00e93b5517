import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function continueToStep(step) {
  await pressButton('Continue');
  await screen.findByRole('heading', { name: `Step ${step} of 8` });
}

/** Leaves onboarding at step 3. */
export async function completeRequiredSteps(handle) {
  await fillField('Name', 'Sample User');
  await fillField('Handle', handle);
  await continueToStep(2);
  await pressButton('City');
  await fillField('Search city or district', 'Turbat');
  fireEvent.press(await screen.findByRole('radio', { name: 'Turbat' }));
  await continueToStep(3);
}
