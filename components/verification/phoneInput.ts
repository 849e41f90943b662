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
 * Returns the input after its text was changed to `text`. An international number selects its
 * region, and loses its calling code if it was pasted.
 */
export function editPhoneInput(previous: PhoneInput, text: string): PhoneInput {
  const lengthChange = text.length - previous.text.length;
  // Formatting would restore a deleted bracket or dash, so that backspace could never pass it.
  if (lengthChange === -1 && parseDigits(text) === parseDigits(previous.text)) {
    return { ...previous, text };
  }

  // While a number is being typed, its first digits can form a shorter valid number.
  const pastedNumber = lengthChange > 1 ? findPhoneNumbersInText(text)[0]?.number : undefined;
  if (pastedNumber?.country) {
    const nationalText = pastedNumber.formatNational({ formatExtension: (number) => number });
    return { text: nationalText, regionCode: pastedNumber.country };
  }

  const formatter = new AsYouType(previous.regionCode);
  const formattedText = formatter.input(text);
  const typedRegionCode = formatter.isInternational() ? formatter.getCountry() : undefined;
  return { text: formattedText, regionCode: typedRegionCode ?? previous.regionCode };
}
