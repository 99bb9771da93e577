import { METHODS } from '../../src/domain/statistics/methods';
import { buildStudy, buildStudyAnalysis } from '../support/builders';
import { listDifferences } from './referenceCases';
import cases from './studyStatistics.json';

test.each(cases)('$name', ({ cyclesMs, expected }) => {
  const study = buildStudy({ cyclesMs });
  const actual = {
    realCycleMs: Object.fromEntries(
      METHODS.map(method => [
        method,
        buildStudyAnalysis(study, method).times?.realCycleMs ?? null,
      ]),
    ),
    cycleStatisticsMs: buildStudyAnalysis(study).table.cycleSummary,
  };
  expect(listDifferences(actual, expected)).toEqual([]);
});
