// Apart from the other fields, so that only the forms that ask for a number load its library.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { matches, required, squeeze } from './fields.js';

const NOT_A_NUMBER = '?';

function international(typed) {
  const text = squeeze(typed);
  if (text === '') return text;
  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
  return parsed?.isPossible() && !parsed.ext ? parsed.number : NOT_A_NUMBER;
}

/** A mobile number in any layout, as + and its digits. With no country code it is a US one. */
export const phone = required('Mobile number', international).check(
  matches(
    /^\+(1[2-9]|[2-9])/,
    'Mobile number must have 10 digits, or start with + and a country code',
  ),
);
