import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the country of the E.164 number, or every country with its calling code if the area code is unassigned. */
export function getPhoneCountries(e164: string): string[] {
  const phone = parsePhoneNumberFromString(e164);
  if (phone?.country) return [phone.country];
  return getCountries().filter((country) => getCountryCallingCode(country) === phone?.countryCallingCode);
}
