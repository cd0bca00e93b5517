import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '@tests/support/interactions';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { Button, FormChipGroup, FormDateField, FormOptionField, FormTextField } from '.';
import { FormScrollContext } from './FormScrollContext';

const options = [
  { value: 'job', label: 'Job' },
  { value: 'internship', label: 'Internship' },
];
const levels = [{ value: 'matric', label: 'Matric' }];

function ExampleForm({ onSubmit }: { onSubmit: (values: object) => void }) {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { title: '', categories: ['job'], deadline: '2027-01-22', level: null },
  });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" characterLimit={120} />
      <FormChipGroup control={control} name="categories" options={options} isMultiple />
      <FormDateField control={control} name="deadline" label="Deadline" isOptional />
      <FormOptionField control={control} name="level" label="Level" options={levels} />
      <Button label="Send" onPress={() => handleSubmit((values) => onSubmit(values))()} />
      <Button
        label="Refuse title"
        onPress={() => setError('title', { message: 'Too short' }, { shouldFocus: true })}
      />
      <Button
        label="Refuse"
        onPress={() => setError('deadline', { message: 'Too early' }, { shouldFocus: true })}
      />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  const scrollToField = jest.fn();
  await renderWithProviders(
    <FormScrollContext value={scrollToField}>
      <ExampleForm onSubmit={onSubmit} />
    </FormScrollContext>,
  );

  async function submitForm() {
    await pressButton('Send');
    return onSubmit.mock.lastCall[0];
  }
  return { submitForm, scrollToField };
}

test('the counter counts an emoji as one character', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Job🎓');

  expect(screen.getByText('4 / 120')).toBeOnTheScreen();
});

test('a multiple chip group adds the pressed option', async () => {
  const { submitForm } = await renderForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Internship' }));

  expect(await submitForm()).toMatchObject({ categories: ['job', 'internship'] });
});

test('a picked date is stored as a calendar date', async () => {
  const { submitForm } = await renderForm();

  await pressButton('Deadline');
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-03-15');

  expect(await submitForm()).toMatchObject({ deadline: '2027-03-15' });
});

test('an optional date clears to null', async () => {
  const { submitForm } = await renderForm();

  await pressButton('Clear Deadline');

  expect(await submitForm()).toMatchObject({ deadline: null });
});

test('an option field stores the option selected in its sheet', async () => {
  const { submitForm } = await renderForm();

  await pressButton('Level');
  fireEvent.press(screen.getByRole('radio', { name: 'Matric' }));

  expect(await submitForm()).toMatchObject({ level: 'matric' });
});

test('a field error is announced', async () => {
  await renderForm();

  await pressButton('Refuse');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too early');
});

test('a focused error scrolls to its field', async () => {
  const { scrollToField } = await renderForm();

  await pressButton('Refuse');

  expect(scrollToField).toHaveBeenCalledTimes(1);
});

test('an error in the text field that has the focus scrolls to it', async () => {
  const { scrollToField } = await renderForm();
  fireEvent(screen.getByLabelText('Title'), 'focus');

  await pressButton('Refuse title');

  expect(scrollToField).toHaveBeenCalledTimes(1);
});
