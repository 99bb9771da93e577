import { buildLineAnalysis } from '../support/builders';
import cases from './lineAnalysis.json';
import { listDifferences } from './referenceCases';

test.each(cases)('$name', ({ stations, expected }) => {
  const analysis = buildLineAnalysis(stations);
  const actual = {
    ...analysis,
    effectiveMs: analysis.loads.map(load => load.effectiveMs),
  };
  expect(listDifferences(actual, expected)).toEqual([]);
});
