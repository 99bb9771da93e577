import { HyperFormula } from 'hyperformula';
import { read, utils } from 'xlsx';
import { METHODS } from '../../../src/domain/statistics/methods';
import { editTime, setCycleDeleted } from '../../../src/domain/study/editTimes';
import { assessStep } from '../../../src/domain/study/study';
import { TIME_UNITS } from '../../../src/domain/time/units';
import {
  buildData,
  buildLine,
  buildMachine,
  buildSampleData,
  buildStop,
  buildStudy,
  buildStudyStation,
  SKIPPED,
} from '../../support/builders';
import { exportFile } from './exportFile';

/** The formula engine calculates TINV to about eight digits. */
const RELATIVE_TOLERANCE = 1e-7;

async function exportWorkbook(data, options) {
  return read(await exportFile(data, 'xlsx', options), {
    dense: true,
    cellStyles: true,
  });
}

/** Loads only the formulas and the input values, so no cached result reaches the engine. */
function loadIntoEngine(workbook) {
  const toContent = cell => {
    if (cell?.f) {
      return `=${cell.f}`;
    }
    return cell?.t === 's' ? `'${cell.v}` : cell?.v;
  };
  const sheets = workbook.SheetNames.map(name => [
    name,
    Array.from(workbook.Sheets[name], row => Array.from(row ?? [], toContent)),
  ]);
  return HyperFormula.buildFromSheets(Object.fromEntries(sheets), {
    licenseKey: 'gpl-v3',
    smartRounding: false,
  });
}

/** Describes each formula whose result in `engine` differs from the app's figure in `workbook`. */
function listDifferences(engine, workbook) {
  return workbook.SheetNames.flatMap((name, sheet) =>
    workbook.Sheets[name].flatMap((cells, row) =>
      cells.flatMap(({ f, v }, col) => {
        const result = engine.getCellValue({ sheet, row, col });
        const isEqual =
          typeof v === 'number'
            ? Math.abs(result - v) <= Math.abs(v) * RELATIVE_TOLERANCE + 1e-14
            : result === v;
        return !f || isEqual
          ? []
          : [
              `${name}!${utils.encode_cell({ r: row, c: col })}: ${f} gives ${JSON.stringify(result)}, expected ${v}`,
            ];
      }),
    ),
  );
}

function buildIrregularStudy() {
  const study = buildStudy({
    partsPerCycle: 2,
    cyclesMs: [
      [10_100, 5_000, 30_000, SKIPPED],
      [11_100, null, SKIPPED, SKIPPED],
      [12_100, 5_200, SKIPPED, SKIPPED],
      [90_000, 90_000, SKIPPED, SKIPPED],
      [13_100, 5_100, 28_000, SKIPPED],
      [16_100, 25_000],
    ],
  });
  return assessStep(
    setCycleDeleted(study, study.cycles[3].id, true),
    study.steps[2].id,
    { frequencyCycles: 7, ratingPercent: 90 },
  );
}

function buildLineData(studies) {
  const stations = [
    ...studies.map(study =>
      buildStudyStation(study, {
        plannedStops: [buildStop({ trigger: 'time', interval: 2 })],
      }),
    ),
    buildMachine(20_000),
  ];
  return buildData({
    studies,
    lines: [
      buildLine(stations, {
        demand: { partsPerShift: 1_000, availableMs: 25_000_000 },
      }),
    ],
  });
}

describe.each(METHODS)('recalculated by the method %s', method => {
  test.each(['en', 'de'])(
    'the sample line in %s gives the app’s figures',
    async language => {
      const workbook = await exportWorkbook(buildSampleData(language), {
        method,
        language,
      });

      expect(listDifferences(loadIntoEngine(workbook), workbook)).toEqual([]);
    },
  );

  test.each(TIME_UNITS)(
    'deleted and skipped times, and a value on a fence, give the app’s figures in %s',
    async unit => {
      const workbook = await exportWorkbook(
        buildLineData([buildIrregularStudy()]),
        { method, unit },
      );

      expect(listDifferences(loadIntoEngine(workbook), workbook)).toEqual([]);
    },
  );

  test('a changed raw time gives the figures that the app has after the same edit', async () => {
    const study = buildStudy({
      cyclesMs: [
        [10_000, 5_000],
        [12_000, 5_000],
      ],
    });
    const editedStudy = editTime(
      study,
      { cycleId: study.cycles[0].id, timeId: study.cycles[0].times[0].id },
      60_000,
    );
    const workbook = await exportWorkbook(buildLineData([study]), { method });
    const engine = loadIntoEngine(workbook);
    const row = workbook.Sheets.Assembly.findIndex(
      cells => cells?.[0]?.v === 1,
    );

    engine.setCellContents({ sheet: 1, row, col: 3 }, 60);

    expect(listDifferences(engine, workbook)).toContainEqual(
      expect.stringMatching(/^Line!.*gives "Assembly", expected Machine/),
    );
    expect(
      listDifferences(
        engine,
        await exportWorkbook(buildLineData([editedStudy]), { method }),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['without cycles', {}],
  ['with an unmeasured step', { cyclesMs: [[1_000, null]] }],
  ['in simple mode', { mode: 'simple', cyclesMs: [[1_000], [2_000]] }],
])('the workbook of a study %s gives the app’s figures', async (_, fields) => {
  const workbook = await exportWorkbook(
    buildData({ studies: [buildStudy(fields)] }),
  );

  expect(listDifferences(loadIntoEngine(workbook), workbook)).toEqual([]);
});

test('sheet names are valid and unique whatever the studies are called', async () => {
  const names = [
    'line',
    "O'Neil: A/B [1]?",
    '***',
    'History',
    'x'.repeat(80),
    'X'.repeat(79),
  ];

  const workbook = await exportWorkbook(
    buildLineData(names.map(name => buildStudy({ name, cyclesMs: [[1_000]] }))),
  );

  expect(workbook.SheetNames).toEqual([
    'Line',
    'line (2)',
    'O Neil A B 1',
    'Study',
    'History (2)',
    'x'.repeat(31),
    `${'X'.repeat(27)} (2)`,
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '007'])(
  'the name %s stays text',
  async name => {
    const workbook = await exportWorkbook(
      buildData({ studies: [buildStudy({ name })] }),
    );
    const [[{ t, v, f }]] = workbook.Sheets[workbook.SheetNames[0]];

    expect({ t, v, f }).toEqual({ t: 's', v: name, f: undefined });
  },
);

test('a time has a number format', async () => {
  const workbook = await exportWorkbook(
    buildData({ studies: [buildStudy({ cyclesMs: [[3_665_000]] })] }),
    { unit: 'mmss' },
  );

  expect(
    workbook.Sheets.Assembly.find(
      cells => cells?.[0]?.v === 'Real cycle time',
    )[1].w,
  ).toBe('61:05.000');
});
