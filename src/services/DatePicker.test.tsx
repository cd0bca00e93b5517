import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

function renderPicker() {
  const onChange = jest.fn();
  render(
    <DatePicker
      accessibilityLabel="Deadline"
      value="2030-03-15"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return { onChange, picker: screen.getByLabelText('Deadline') };
}

test('opens on the given day in local time', () => {
  expect(renderPicker().picker.props.value).toEqual(new Date(2030, 2, 15));
});

test.each([0, 23])('reports the local day of a selection at hour %i', (hour) => {
  const { onChange, picker } = renderPicker();

  fireEvent(picker, 'change', { type: 'set' }, new Date(2030, 2, 16, hour));

  expect(onChange).toHaveBeenCalledWith('2030-03-16');
});

test('reports no date when it is dismissed', () => {
  const { onChange, picker } = renderPicker();

  fireEvent(picker, 'change', { type: 'dismissed' }, new Date(2030, 2, 15));

  expect(onChange).not.toHaveBeenCalled();
});

test('new callbacks do not change the handler of the open picker', () => {
  const { onChange: initialHandler } = renderPicker().picker.props;

  screen.rerender(
    <DatePicker
      accessibilityLabel="Deadline"
      value="2030-03-15"
      onChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Deadline').props.onChange).toBe(initialHandler);
});
