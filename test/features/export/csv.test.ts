import { parse } from 'papaparse';
import { buildData, buildStudy, SKIPPED } from '../../support/builders';
import { exportFile } from './exportFile';

async function exportText(studyFields, options) {
  return (
    await exportFile(
      buildData({ studies: [buildStudy(studyFields)] }),
      'csv',
      options,
    )
  ).toString();
}

test('the file is UTF-8 with a byte order mark', async () => {
  expect(await exportText({ stepNames: ['Prüfen'] })).toMatch(
    /^\ufeffCycle,Status,Total \(s\),Prüfen\r\n/,
  );
});

test('German uses semicolons and decimal commas', async () => {
  expect(
    await exportText({ cyclesMs: [[12_345, 1_000_000]] }, { language: 'de' }),
  ).toContain('1;vollständig;1012,345;12,345;1000\r\n');
});

test('a deleted time leaves its cell empty and is listed with its value', async () => {
  const { data } = parse(
    await exportText({ cyclesMs: [[1_000, null, SKIPPED]] }),
  );

  expect(data[1]).toEqual(['1', 'complete', '', '1', '', 'skipped']);
  expect(data).toContainEqual(['1', 'B', '99', '99', 'deleted', '']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the name %s stays text',
  async name => {
    expect(parse(await exportText({ stepNames: [name] })).data[0][3]).toBe(
      `'${name}`,
    );
  },
);

test('a name with a delimiter and quotes stays one field', async () => {
  expect(
    parse(await exportText({ stepNames: ['Fit 1/2" pipe, left'] })).data[0][3],
  ).toBe('Fit 1/2" pipe, left');
});
