import { parsePetition, parsePetitionPage } from '@/api/petitions';
import { startTestServer } from '../support/test-server';
import { readSample } from './reference';

const ALDERSHOT_2010_CODE = 'E14000530';

test('parses every row of the recorded list', () => {
  const body = readSample('petitions/petitions');

  expect(parsePetitionPage(body, 1)).toMatchObject({
    items: body.data.map(({ id, attributes }) => ({ id, signatureCount: attributes.signature_count })),
    nextCursor: 2,
  });
});

test('parses the response and the debate of the recorded petition', () => {
  expect(parsePetition(readSample('petitions/petition'), null)).toMatchObject({
    state: 'open',
    signatureCount: 901_913,
    hasResponse: true,
    responseDate: '2022-09-20',
    debateDate: '2022-10-17',
    transcriptUrl: expect.stringContaining('hansard.parliament.uk'),
  });
});

test('keeps the count of the requested constituency', () => {
  const { constituency } = parsePetition(readSample('petitions/petition'), ALDERSHOT_2010_CODE);

  expect(constituency).toEqual({ onsCode: ALDERSHOT_2010_CODE, signatureCount: 1_183 });
});

test('keeps no other constituency and no creator name', () => {
  const petition = parsePetition(readSample('petitions/petition'), ALDERSHOT_2010_CODE);

  expect(JSON.stringify(petition)).not.toMatch(/E14000531|Aldridge|Name removed/);
});

// The recording predates closing_date, which the service's source code sends while a petition is open.
test('the mock’s petition has only recorded fields and closing_date', async () => {
  const { http } = await startTestServer();
  const recordedNames = Object.keys(readSample('petitions/petition').data.attributes);

  const { data } = await http.getJson('petitions', '/petitions/900001.json');

  expect([...recordedNames, 'closing_date']).toEqual(expect.arrayContaining(Object.keys(data.attributes)));
});
