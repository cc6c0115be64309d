import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { decodeDivision } from '@/lib/division-table';
import { decodeRoster } from '@/lib/roster';
import { decodeTable } from '@/lib/table';
import { loadSnapshotRoster } from '@/store/snapshot';
import { refreshSnapshot } from '../../scripts/snapshot/refresh-snapshot';
import { writeSnapshot } from '../../scripts/snapshot/write-snapshot';
import { createFakeClock } from '../fakes/fake-clock';
import { startTestServer } from '../support/test-server';
import { TEST_TODAY } from '../support/test-time';

const SNAPSHOT_DIRECTORY = path.join(__dirname, '../../src/data');

const temporaryDirectories = [];
afterAll(() => temporaryDirectories.forEach((directory) => fs.rmSync(directory, { recursive: true })));

/** Returns a directory that holds one old file. */
function createOutputDirectory() {
  temporaryDirectories.push(fs.mkdtempSync(path.join(os.tmpdir(), 'greenbench-')));
  const outputDirectory = path.join(temporaryDirectories.at(-1), 'data');
  fs.mkdirSync(outputDirectory);
  fs.writeFileSync(path.join(outputDirectory, 'roster.json'), '"old"');
  return outputDirectory;
}

function readFiles(directory) {
  const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8'));
  return Object.fromEntries(fs.readdirSync(directory).map((fileName) => [fileName, readJson(fileName)]));
}

function runRefresh(server, outputDirectory) {
  return refreshSnapshot({ http: server.http, clock: createFakeClock(), outputDirectory, log: () => {} });
}

describe('after a successful refresh', () => {
  const bundledFiles = readFiles(SNAPSHOT_DIRECTORY);
  let files;

  beforeAll(async () => {
    const outputDirectory = createOutputDirectory();
    await runRefresh(await startTestServer(), outputDirectory);
    files = readFiles(outputDirectory);
  });

  test('every file of src/data is written', () => {
    expect(Object.keys(files)).toEqual(Object.keys(bundledFiles));
  });

  test('the metadata has the new date and the same credits', () => {
    expect(files['metadata.json']).toEqual({ ...bundledFiles['metadata.json'], asOf: TEST_TODAY });
  });

  // The mock server serves the bundled members, so a refresh must reproduce them.
  test.each(['constituencies.json', 'constituency-geography.json', 'emails.json'])(
    '%s is reproduced',
    (fileName) => {
      expect(files[fileName]).toEqual(bundledFiles[fileName]);
    },
  );

  test('the members are reproduced', () => {
    expect(decodeRoster(files['roster.json']).members).toEqual(loadSnapshotRoster().members);
  });

  test('the election results are reproduced', () => {
    const listRows = (table) => decodeTable(table).sort((first, second) => first.memberId - second.memberId);

    expect(listRows(files['election-results.json'])).toEqual(listRows(bundledFiles['election-results.json']));
  });

  test('there are four complete bundled digests', () => {
    expect(files['digests.json']).toMatchObject(
      Array(4).fill({ source: 'bundled', asOf: TEST_TODAY, partialSources: [] }),
    );
  });

  test.each(['commons', 'lords'])('the votes of every digest division in house=%s are bundled', (house) => {
    const encodedHouse = files['divisions.json'][house];
    const summaries = files['digests.json']
      .flatMap(({ divisions }) => divisions)
      .filter((summary) => summary.house === house);

    expect(decodeTable(encodedHouse.divisions).map((row) => decodeDivision(encodedHouse, row))).toMatchObject(
      summaries.map((summary) => ({ ...summary, voterGroups: expect.arrayContaining([expect.anything()]) })),
    );
  });
});

test.each([
  {
    description: 'a server error halfway',
    setUpServer: ({ faults }) => faults.add({ mode: 'serverError', urlPart: '/Contact', skipCount: 700 }),
    expectedMessage: 'status=500',
  },
  {
    description: 'a missing constituency',
    setUpServer: ({ state }) => state.constituencies.pop(),
    expectedMessage: 'Found 649 constituencies',
  },
  {
    description: 'an empty Lords list',
    setUpServer: ({ faults }) => faults.add({ mode: 'emptyList', urlPart: '/lordsVotes/' }),
    expectedMessage: 'house=lords returned 0 rows',
  },
  {
    description: 'empty contact lists',
    setUpServer: ({ faults }) => faults.add({ mode: 'emptyList', urlPart: '/Contact' }),
    expectedMessage: 'Found emails for 0',
  },
])('$description writes nothing', async ({ setUpServer, expectedMessage }) => {
  const outputDirectory = createOutputDirectory();
  const server = await startTestServer();
  setUpServer(server);

  await expect(runRefresh(server, outputDirectory)).rejects.toThrow(expectedMessage);

  expect(readFiles(outputDirectory)).toEqual({ 'roster.json': 'old' });
});

describe('when the second file cannot be written', () => {
  let outputDirectory;

  beforeEach(() => {
    outputDirectory = createOutputDirectory();
    expect(() =>
      writeSnapshot(outputDirectory, { 'roster.json': '"new"', 'missing/file.json': '1' }),
    ).toThrow('ENOENT');
  });

  test('the first file is unchanged', () => {
    expect(readFiles(outputDirectory)).toEqual({ 'roster.json': 'old' });
  });

  test('no temporary directory remains', () => {
    expect(fs.readdirSync(path.dirname(outputDirectory))).toEqual(['data']);
  });
});
