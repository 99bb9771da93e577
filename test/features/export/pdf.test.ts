import { generateStudy } from '../../../benchmark/datasets';
import { editTime } from '../../../src/domain/study/editTimes';
import { formatDuration } from '../../../src/domain/time/formatDuration';
import { buildData, buildSampleData, buildStudy } from '../../support/builders';
import { readPdf } from '../../support/readPdf';
import { exportFile } from './exportFile';

async function readStudyPages(study) {
  return readPdf(await exportFile(buildData({ studies: [study] }), 'pdf')).map(
    page => page.text,
  );
}

describe('the German report of the sample line', () => {
  let pages;

  beforeAll(async () => {
    pages = readPdf(
      await exportFile(buildSampleData('de'), 'pdf', { language: 'de' }),
    );
  });

  test('each entry of the contents names and links the page on which its chapter starts', () => {
    const { text, linkedPageIndexes } = pages[1];
    const expectedEntries = linkedPageIndexes.map(
      index => `${pages[index].text.split('\n')[0]} ${index + 1}`,
    );

    expect(expectedEntries).toHaveLength(6);
    expect(text.split('\n').slice(1, 7)).toEqual(expectedEntries);
  });

  test('each page after the cover has its number and the page count', () => {
    const footers = pages
      .slice(1)
      .map(page => /Seite \d+ von \d+/.exec(page.text)[0]);

    expect(footers).toEqual(
      footers.map((_, index) => `Seite ${index + 2} von ${pages.length}`),
    );
  });

  test.each([
    '3 Zahnräder aufschieben 20,80 20,80 Ausreißer',
    '5 Sicherungsringe setzen 41,30 Behälter für Sicherungsringe leer',
  ])('it lists "%s"', expected => {
    expect(pages.map(page => page.text).join('\n')).toContain(expected);
  });
});

test('an edited time is printed with its measured value', async () => {
  const study = buildStudy({ cyclesMs: [[18_310]] });

  const [text] = await readStudyPages(
    editTime(
      study,
      { cycleId: study.cycles[0].id, timeId: study.cycles[0].times[0].id },
      8_310,
    ),
  );

  expect(text).toContain('1 A 8.31 18.31 edited');
});

test('a tab and a character that the font lacks lose no text', async () => {
  const [text] = await readStudyPages(buildStudy({ name: 'Fit\t語 Сборка' }));

  expect(text).toContain('Fit □ Сборка');
});

describe('a study of 30 steps × 60 cycles', () => {
  const study = generateStudy(0, 30, 60);
  const isTimeRow = line => /^\d+( \d+\.\d\d){7}$/.test(line);
  let pages;

  beforeAll(async () => {
    pages = (await readStudyPages(study)).map(text => text.split('\n'));
  });

  test('has every time printed', () => {
    const printedTimes = pages
      .flat()
      .filter(isTimeRow)
      .flatMap(line => line.split(' ').slice(2));
    const expectedTimes = study.cycles.flatMap(cycle =>
      cycle.times.map(time => formatDuration(time.durationMs, 's', 'en')),
    );

    expect(printedTimes.sort()).toEqual(expectedTimes.sort());
  });

  test('repeats the table header before the first times of each page', () => {
    const pagesWithoutHeader = pages.filter(
      lines =>
        lines.some(isTimeRow) &&
        !lines
          .slice(0, lines.findIndex(isTimeRow))
          .some(line => line.startsWith('Cycle Total')),
    );

    expect(pagesWithoutHeader).toEqual([]);
  });
});
