import { simulateLine } from '../../src/domain/simulation/simulateLine';
import { buildLineAnalysis } from '../support/builders';
import { finishTask } from '../support/finishTask';
import { listDifferences } from './referenceCases';
import cases from './simulation.json';

test.each(cases)('$name', ({ stations, periodH, failures, expected }) => {
  const result = finishTask(
    simulateLine(buildLineAnalysis(stations), { periodH, failures }),
  );
  const actual = {
    ...result,
    stations: Object.fromEntries(
      result.stations.map(station => [station.stationId, station]),
    ),
  };
  expect(listDifferences(actual, expected)).toEqual([]);
});
