const COUNTRIES_BY_CURRENCY = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM',
  USD: 'US EC PR SV',
  CHF: 'CH LI',
  XOF: 'BF BJ CI ML NE SN TG',
};

/** These codes begin with their country's. */
const NATIONAL = (
  'AED ARS AUD BOB BRL CAD CLP CNY COP CRC CZK DKK DOP DZD GBP GTQ HKD HUF IDR ILS INR ISK JPY ' +
  'KRW MAD MXN NOK NZD PEN PHP PLN PYG RON RSD SEK SGD THB TND TRY UAH UYU ZAR'
).split(' ');

const currencyIn = (country: string): string | undefined =>
  Object.entries(COUNTRIES_BY_CURRENCY).find(([, countries]) =>
    countries.split(' ').includes(country),
  )?.[0] ?? NATIONAL.find(code => code.slice(0, 2) === country);

/**
 * What to offer at set-up, or '' if nothing is known. The time zone's countries count before the
 * language's, since many people outside America keep `en-US`.
 */
export function likelyCurrency(zoneCountries: string[], locale: string): string {
  const region = /[-_]([A-Z]{2})(?![A-Za-z])/.exec(locale)?.[1] ?? '';
  const countries = zoneCountries.includes(region) ? [region] : [...zoneCountries, region];
  return countries.map(currencyIn).find(Boolean) ?? '';
}
