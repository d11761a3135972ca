import englishNames from 'countries-list/minimal/countries.en.min.json';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES: Record<string, string> = englishNames;

/** Returns the English name for an ISO 3166 alpha-2 `countryCode`, if it is assigned. */
export function findCountryName(countryCode: string): string | undefined {
  return COUNTRY_NAMES[countryCode];
}
