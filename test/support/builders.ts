import { assignOrder, indexById } from '../../src/domain/collections';
import { resolveStation } from '../../src/domain/line/elements';
import { analyzeLine } from '../../src/domain/line/lineAnalysis';
import { createSample } from '../../src/domain/sample/createSample';
import { createDefaultSettings } from '../../src/domain/settings';
import { analyzeStudy } from '../../src/domain/statistics/studyAnalysis';
import { buildTimeTable } from '../../src/domain/statistics/timeTable';
import { createStudy } from '../../src/domain/study/study';
import { getLocalizer } from '../../src/shared/i18n/localizer';
import { createId } from '../../src/store/createId';

export const CREATED_AT = '2027-01-04T12:00:00.000Z';
export const SKIPPED = 'skipped';

function buildCycles(steps, cyclesMs) {
  let startMs = Date.parse(CREATED_AT);
  return cyclesMs.map((durationsMs, index) => {
    const cycle = {
      id: createId(),
      index,
      complete: durationsMs.length >= steps.length,
      deleted: false,
      times: [],
    };
    durationsMs.forEach((durationMs, stepIndex) => {
      const stepId = steps[stepIndex]?.id ?? null;
      if (durationMs === SKIPPED) {
        cycle.skippedStepIds = [...(cycle.skippedStepIds ?? []), stepId];
      } else {
        cycle.times.push({
          id: createId(),
          stepId,
          startMs,
          durationMs: durationMs ?? 99_000,
          deleted: durationMs === null,
        });
        startMs += durationMs ?? 99_000;
      }
    });
    return cycle;
  });
}

/** In `cyclesMs`, null is a deleted time, and a short row is an incomplete cycle. Steps are named A, B, C. */
export function buildStudy({
  cyclesMs = [],
  stepNames = undefined,
  ...fields
} = {}) {
  const names =
    stepNames ??
    (cyclesMs[0] ?? [0, 0, 0]).map((_, index) =>
      String.fromCharCode(65 + index),
    );
  const study = createStudy({
    id: createId(),
    name: 'Assembly',
    mode: 'timeStudy',
    station: '',
    createdAt: CREATED_AT,
    steps: names.map(name => ({ id: createId(), name })),
    ...fields,
  });
  return {
    ...study,
    cycles: buildCycles(study.steps, cyclesMs),
    measuredAt: cyclesMs.length > 0 ? CREATED_AT : null,
    ...fields,
    steps: study.steps,
  };
}

export function buildRevision(parent, fields = {}) {
  return buildStudy({
    name: parent.name,
    steps: parent.steps,
    parentStudyId: parent.id,
    revision: 2,
    ...fields,
  });
}

export function buildStop(fields = {}) {
  return {
    id: createId(),
    name: 'Tool change',
    trigger: 'parts',
    interval: 50,
    durationMs: 300_000,
    ...fields,
  };
}

export function buildMachine(fixedCycleMs, fields = {}) {
  return {
    id: createId(),
    kind: 'machine',
    name: 'Machine',
    fixedCycleMs,
    parallel: 1,
    plannedStops: [],
    ...fields,
  };
}

export function buildStudyStation(study, fields = {}) {
  return {
    id: createId(),
    kind: 'study',
    name: study.name,
    studyId: study.id,
    parallel: 1,
    plannedStops: [],
    ...fields,
  };
}

export function buildBuffer(capacity, fields = {}) {
  return {
    id: createId(),
    kind: 'buffer',
    name: 'Buffer',
    capacity,
    handlingInMs: 0,
    handlingOutMs: 0,
    ...fields,
  };
}

export function buildConveyor(places, transportMs) {
  return {
    id: createId(),
    kind: 'conveyor',
    name: 'Conveyor',
    places,
    transportMs,
  };
}

export function buildLine(stations = [], fields = {}) {
  return {
    id: createId(),
    name: 'Line 1',
    createdAt: CREATED_AT,
    stations: assignOrder(stations),
    ...fields,
  };
}

export function buildData({
  studies = [],
  lines = [],
  simRuns = [],
  settings = {},
} = {}) {
  return {
    studies: indexById(studies),
    lines: indexById(lines),
    simRuns: indexById(simRuns),
    settings: { ...createDefaultSettings('en'), ...settings },
  };
}

export function buildSampleData(language = 'en') {
  const texts = getLocalizer(language).t('sample', { returnObjects: true });
  const { line, studies } = createSample(
    texts,
    Date.parse(CREATED_AT),
    createId,
  );
  return buildData({ studies, lines: [line], settings: { language } });
}

export function buildStudyAnalysis(study, method = 'mean') {
  return analyzeStudy(study, buildTimeTable(study), method);
}

export function buildLineAnalysis(
  stations,
  { studies = [], demand = undefined, method = 'mean' } = {},
) {
  const studiesById = indexById(studies);
  const elements = stations.map(station =>
    resolveStation(
      station,
      studyId =>
        studiesById[studyId] &&
        buildStudyAnalysis(studiesById[studyId], method),
    ),
  );
  return analyzeLine(elements, demand);
}
