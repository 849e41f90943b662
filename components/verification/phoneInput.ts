import {
  AsYouType,
  type CountryCode,
  findPhoneNumbersInText,
  parseDigits,
} from 'libphonenumber-js';

export interface PhoneInput {
  text: string;
  regionCode: CountryCode;
}

/**
 * Returns the input after its text was changed to `text`. A complete international number selects
 * its region and loses its calling code.
 */
export function editPhoneInput(previous: PhoneInput, text: string): PhoneInput {
  const { regionCode } = previous;
  // Formatting would restore a deleted bracket or dash, so that backspace could never pass it.
  const isSeparatorDeletion =
    text.length === previous.text.length - 1 && parseDigits(text) === parseDigits(previous.text);
  if (isSeparatorDeletion) return { text, regionCode };

  const internationalNumber = findPhoneNumbersInText(text)[0]?.number;
  if (internationalNumber?.country) {
    const nationalText = internationalNumber.format('NATIONAL', {
      formatExtension: (base) => base,
    });
    return { text: nationalText, regionCode: internationalNumber.country };
  }
  return { text: new AsYouType(regionCode).input(text), regionCode };
}
