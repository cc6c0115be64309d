import fs from 'node:fs';
import path from 'node:path';
import { BUNDLED_LICENSES } from '@/constants/licenses';
import { PROJECT_DIRECTORY } from '../scripts/run-expo';

const readProjectFile = (filePath) => fs.readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
const copyrightLines = BUNDLED_LICENSES.flatMap(({ notices }) => notices.map(({ copyright }) => copyright));

test('LICENSE and THIRD_PARTY_NOTICES.md contain every copyright line that the app shows', () => {
  const documents = readProjectFile('LICENSE') + readProjectFile('THIRD_PARTY_NOTICES.md');

  expect(copyrightLines.filter((line) => !documents.includes(line))).toEqual([]);
});

test.each(['inter', 'spline-sans'])('the app shows the copyright line of font=%s', (fontName) => {
  const [expectedLine] = readProjectFile(`node_modules/@expo-google-fonts/${fontName}/LICENSE_FONT`).split(
    /\r?\n/,
  );

  expect(copyrightLines).toContain(expectedLine);
});
