import { isSupportedCountry, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Contact apps wrap copied numbers in bidirectional control characters. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the E.164 number, or `undefined` if its length is impossible for its country. */
export function normalizePhone(text: string, region: string): string | undefined {
  const phone = parsePhoneNumberFromString(
    text.replace(INVISIBLE_CHARACTERS, ''),
    isSupportedCountry(region) ? region : undefined,
  );
  return phone?.isPossible() ? phone.number : undefined;
}

/** Uses the national format if the E.164 number `e164` has the calling code of `region`. */
export function formatPhone(e164: string, region: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const isDomestic = isSupportedCountry(region) && phone.countryCallingCode === getCountryCallingCode(region);
  return isDomestic ? phone.formatNational() : phone.formatInternational();
}
