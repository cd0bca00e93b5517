import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { expectLabelledControls } from './expectLabelledControls';

function checkElement(element) {
  render(element);
  try {
    expectLabelledControls(screen.UNSAFE_root);
  } finally {
    screen.unmount();
  }
}

test.each([
  ['a pressable without a role', <Pressable key="role" aria-label="Save" />, /has no role/],
  ['a pressable without a label', <Pressable key="label" role="button" />, /has no label/],
  ['an input without a label', <TextInput key="input" />, /has no label/],
])('rejects %s', (_description, element, expectedMessage) => {
  expect(() => checkElement(element)).toThrow(expectedMessage);
});

test('accepts a button that is labelled by its text', () => {
  const button = (
    <Pressable role="button">
      <Text>Save</Text>
    </Pressable>
  );

  expect(() => checkElement(button)).not.toThrow();
});
