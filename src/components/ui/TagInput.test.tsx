import { fireEvent, render, screen } from '@testing-library/react-native';

import { TagInput } from './TagInput';

function typeTags(text: string, value: string[] = []) {
  const onChange = jest.fn();
  render(
    <TagInput label="Tags" value={value} onChange={onChange} maxTagCount={3} maxTagLength={10} />,
  );
  fireEvent.changeText(screen.getByLabelText('Tags'), text);
  return onChange;
}

test('pasted text splits on Latin and Urdu commas', () => {
  expect(typeTags(' #solar,  web  dev ، بجلی,')).toHaveBeenCalledWith(['solar', 'web dev', 'بجلی']);
});

test('a duplicate in another letter case is ignored', () => {
  expect(typeTags('SOLAR,', ['solar'])).not.toHaveBeenCalled();
});

test('leaving the field adds the typed tag', () => {
  const onChange = typeTags('solar');

  fireEvent(screen.getByLabelText('Tags'), 'blur');

  expect(onChange).toHaveBeenCalledWith(['solar']);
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
