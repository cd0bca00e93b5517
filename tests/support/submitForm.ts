import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/utils/dates';

import { pressButton, typeText } from './interactions';

async function pickDate(label, date) {
  await pressButton(label);
  await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), date));
}

export async function acceptPostingRules() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'I accept the posting rules' }));
}

export async function addImage() {
  await pressButton('Add an image');
  await pressButton('Use this image');
  await screen.findByRole('button', { name: 'Change image' });
}

/** Fills every required field of the open Submit form. */
export async function fillSubmitForm({
  title = 'Solar Installation Course',
  deadline = addDays(getToday(), 10),
  applyUrl = 'www.example.org/apply',
} = {}) {
  await typeText('Title', title);
  await typeText('Description', 'Two weeks of practical training for beginners.');
  await typeText('Link to apply', applyUrl);
  fireEvent.press(screen.getByRole('radio', { name: 'Job' }));
  fireEvent.press(screen.getByRole('radio', { name: 'On-site' }));
  await pressButton('City');
  await typeText('Search city or district', 'Turbat');
  fireEvent.press(await screen.findByRole('radio', { name: /^Turbat/ }));
  await pickDate('Deadline', deadline);
}

/** Draft writes are debounced, and a restart in a test has no background event to flush them. */
export async function waitForDraft(expectedText) {
  await waitFor(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('draft:submit'));
    expect(String(await AsyncStorage.multiGet(keys))).toContain(expectedText);
  });
}
