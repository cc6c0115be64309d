const SEPARATORS = /[\s\u200b-\u200d\u2010-\u2015.,-]/g;
const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** Returns the postcode as 'SW1A 1AA', or null when `input` is not a complete UK postcode. */
export function normalizePostcode(input) {
  const match = POSTCODE_PATTERN.exec(input.replace(SEPARATORS, '').toUpperCase());
  return match ? `${match[1]} ${match[2]}` : null;
}
