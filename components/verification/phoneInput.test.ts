import { editPhoneInput } from './phoneInput';

const EMPTY_INPUT = { text: '', regionCode: 'US' } as const;

test('formats a partial number for the selected region', () => {
  expect(editPhoneInput(EMPTY_INPUT, '2125550').text).toBe('(212) 555-0');
});

test('does not restore a deleted bracket', () => {
  expect(editPhoneInput({ text: '(212)', regionCode: 'US' }, '(212').text).toBe('(212');
});

test.each([
  ['+447400123456', 'GB', '07400 123456'],
  ['+44 (0)7400 123456', 'GB', '07400 123456'],
  ['tel:+1-416-555-0142', 'CA', '(416) 555-0142'],
  ['\u202A+1 (212) 555\u20110142\u202C', 'US', '(212) 555-0142'],
])('selects the region of the pasted number %s', (pastedText, regionCode, text) => {
  expect(editPhoneInput(EMPTY_INPUT, pastedText)).toEqual({ text, regionCode });
});

test.each([
  ['+447400123456', 'GB', '+44 7400 123456'],
  ['+4915123456789', 'DE', '+49 1512 3456789'],
])('selects the region of %s as it is typed', (number, regionCode, text) => {
  const input = [...number].reduce(
    (previous, character) => editPhoneInput(previous, previous.text + character),
    editPhoneInput(EMPTY_INPUT, ''),
  );

  expect(input).toEqual({ text, regionCode });
});
