import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from './CodeField';
import { Stepper } from './Stepper';

test('completes a code that is pasted with spaces and text', () => {
  const onComplete = jest.fn();
  render(<CodeField value="" onChange={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('6-digit code'), 'Code: 123 456');

  expect(onComplete).toHaveBeenCalledWith('123456');
});

test('steps from a value between two steps to the nearer one in that direction', () => {
  const onChange = jest.fn();
  render(<Stepper label="notice" value={5} steps={[0, 4, 12]} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Decrease notice' }));

  expect(onChange).toHaveBeenCalledWith(4);
});

test('disables the increase button at the last step', () => {
  render(<Stepper label="notice" value={12} steps={[0, 4, 12]} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase notice' })).toBeDisabled();
});
