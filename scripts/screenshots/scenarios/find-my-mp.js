import { HEXHAM } from '../../../test/support/known-records';

const path = '/find-my-mp';
const submitPostcode =
  (postcode) =>
  async ({ page }) => {
    await page.getByLabel('Postcode').fill(postcode);
    await page.getByRole('button', { name: 'Find', exact: true }).click();
  };

export const scenarios = [
  { name: 'find-my-mp', path, expectedText: 'Who speaks for you?' },
  { name: 'find-my-mp-found', path, interact: submitPostcode(HEXHAM.postcode), expectedText: 'Set as my MP' },
  {
    name: 'find-my-mp-invalid',
    path,
    interact: submitPostcode('ZZ1'),
    expectedText: 'isn’t a full UK postcode',
  },
  { name: 'find-my-mp-unknown', path, interact: submitPostcode('ZZ1 1ZZ'), expectedText: 'Unknown postcode' },
  {
    name: 'find-my-mp-jersey',
    path,
    interact: submitPostcode('JE2 3AB'),
    expectedText: 'no MP at Westminster',
  },
  {
    name: 'find-my-mp-offline',
    path,
    isOffline: true,
    interact: submitPostcode(HEXHAM.postcode),
    expectedText: 'Needs a connection',
  },
];
