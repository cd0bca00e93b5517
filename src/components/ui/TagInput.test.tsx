import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TagInput } from './TagInput';

function typeTags(text: string, value: string[] = []) {
  const onChange = jest.fn();
  render(
    <TagInput label="Tags" value={value} onChange={onChange} maxTagCount={3} maxTagLength={10} />,
  );
  fireEvent.changeText(screen.getByLabelText('Tags'), text);
  return onChange;
}

function StatefulTagInput() {
  const [tags, setTags] = useState<string[]>([]);
  return (
    <TagInput label="Tags" value={tags} onChange={setTags} maxTagCount={3} maxTagLength={10} />
  );
}

test('pasted text splits on Latin and Urdu commas', () => {
  expect(typeTags(' #solar,  web  dev ، بجلی,')).toHaveBeenCalledWith(['solar', 'web dev', 'بجلی']);
});

test('a duplicate in another letter case is ignored', () => {
  expect(typeTags('SOLAR,', ['solar'])).not.toHaveBeenCalled();
});

test('the typed text is part of the value before the field is left', () => {
  expect(typeTags('solar', ['web'])).toHaveBeenCalledWith(['web', 'solar']);
});

test('leaving the field turns the typed text into one chip', () => {
  render(<StatefulTagInput />);
  fireEvent.changeText(screen.getByLabelText('Tags'), 'sol');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'solar');

  fireEvent(screen.getByLabelText('Tags'), 'blur');

  expect(screen.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove solar');
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
});

test('a tag past maxTagCount is refused and stays in the input', () => {
  typeTags('d,', ['a', 'b', 'c']);

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 3/);
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('d,');
});

test('a tag past maxTagLength is refused', () => {
  typeTags('abcdefghijk,');

  expect(screen.getByRole('alert')).toHaveTextContent(/10 characters/);
});

test('pressing a tag removes it', () => {
  const onChange = typeTags('', ['a', 'b']);

  fireEvent.press(screen.getByRole('button', { name: 'Remove a' }));

  expect(onChange).toHaveBeenCalledWith(['b']);
});
