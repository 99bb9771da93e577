import { analyzeLine } from '../../src/domain/line/lineAnalysis';
import {
  applyAssignment,
  EMPTY_ASSIGNMENT,
  listMoves,
} from '../../src/domain/rebalancing/assignment';
import { findBestAssignment } from '../../src/domain/rebalancing/findBestAssignment';
import {
  buildLineAnalysis,
  buildStudy,
  buildStudyStation,
} from '../support/builders';
import cases from './rebalancing.json';
import { listDifferences } from './referenceCases';

test.each(cases)('$name', ({ stations, expected }) => {
  const studies = stations.map(station =>
    buildStudy({ cyclesMs: [station.stepsMs] }),
  );
  const { elements } = buildLineAnalysis(
    stations.map((station, index) =>
      buildStudyStation(studies[index], station),
    ),
    { studies },
  );
  const assignment = findBestAssignment(elements, EMPTY_ASSIGNMENT);
  const actual = {
    ...analyzeLine(applyAssignment(elements, assignment)),
    movedStepCount: listMoves(elements, assignment).length,
  };
  expect(listDifferences(actual, expected)).toEqual([]);
});
