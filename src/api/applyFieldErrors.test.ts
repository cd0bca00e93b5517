import { createFormControl } from 'react-hook-form';

import { showToast } from '@/utils/toast';

import { ApiError } from './ApiError';
import { applyFieldErrors } from './applyFieldErrors';

jest.mock('@/utils/toast');

function createForm() {
  const form = createFormControl({ defaultValues: { title: '', image: null } });
  form.reset();
  return form;
}

function createFieldError(field) {
  const fieldErrors = [{ field, code: 'required', message: 'Server text' }];
  return new ApiError({ status: 422, code: 'invalid_input', message: '', fieldErrors });
}

beforeEach(() => jest.mocked(showToast).mockClear());

test('sets the translated message on the field', () => {
  const form = createForm();

  applyFieldErrors(createFieldError('title'), form);

  expect(form.getFieldState('title').error?.message).toBe('This is required.');
});

test('maps a server field to a differently named form field', () => {
  const options = { fieldNames: { imageId: 'image' as const } };

  expect(applyFieldErrors(createFieldError('imageId'), createForm(), options)).toEqual(['image']);
});

test('shows a toast for a field that the form lacks', () => {
  applyFieldErrors(createFieldError('version'), createForm());

  expect(jest.mocked(showToast).mock.calls).toMatchObject([[{ message: 'This is required.' }]]);
});

test('offers Retry after a timeout', () => {
  const onRetry = jest.fn();

  applyFieldErrors(new ApiError({ status: null, code: 'timeout', message: '' }), createForm(), {
    onRetry,
  });

  expect(jest.mocked(showToast).mock.calls).toMatchObject([[{ action: { onPress: onRetry } }]]);
});
