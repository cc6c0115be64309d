import fc from 'fast-check';
import { normalizePostcode } from '@/lib/postcode';

test.each([
  'sw1a1aa',
  ' SW1A  1AA ',
  'sw 1a1aa',
  'SW1A-1AA',
  'SW1A\u00a01AA',
  'SW1A 1AA.',
  '\ufeffSW1A\u20131AA\n',
])('normalizes %j', (input) => {
  expect(normalizePostcode(input)).toBe('SW1A 1AA');
});

test.each(['ZZ1', 'SW1A', 'SW1A OAA', '12345', '', 'SW1A 1AA/x', 'SW1A 1AAA'])('rejects %j', (input) => {
  expect(normalizePostcode(input)).toBeNull();
});

test('ignores case and spacing in every valid format', () => {
  const postcodeArbitrary = fc.stringMatching(/^[A-Z]{1,2}[0-9][A-Z0-9]? [0-9][A-Z]{2}$/);

  fc.assert(
    fc.property(postcodeArbitrary, fc.constantFrom('', ' ', '\t'), (postcode, separator) => {
      return normalizePostcode([...postcode.replace(' ', '').toLowerCase()].join(separator)) === postcode;
    }),
    { seed: 1 },
  );
});
