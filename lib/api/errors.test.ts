import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { ApiError, applyApiError, getErrorMessage } from './errors';

function applyToForm(fields: Record<string, string>) {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { title: '', windows: [{ start: '' }] } });
    return { form, errors: form.formState.errors };
  });
  const error = new ApiError({ code: 'invalid', message: 'Check the form.', fields });
  act(() => applyApiError(result.current.form, error));
  return result.current.errors;
}

test('puts a field error on the nested form field of the same path', () => {
  const errors = applyToForm({ 'windows.0.start': 'Pick a time.' });

  expect(errors.windows?.[0]?.start?.message).toBe('Pick a time.');
});

test('shows the error of a field that the form lacks as the root error', () => {
  expect(applyToForm({ profileId: 'Pick a profile.' }).root?.message).toBe('Pick a profile.');
});

test('shows an error without fields as the root error', () => {
  expect(applyToForm({}).root?.message).toBe('Check the form.');
});

test('hides the message of a programming error from users', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
