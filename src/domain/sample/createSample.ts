import { assignOrder, type IdFactory } from '../collections';
import type { Line, PlannedStop, Station, StudyStation } from '../line/types';
import { createStudy } from '../study/study';
import type { Study } from '../study/types';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { recordSampleStudy } from './recordSampleStudy';
import {
  getSampleStep,
  SAMPLE_STUDIES,
  type SampleStudy,
  type SampleStudyKey,
  type SampleTexts,
} from './sampleStudies';

interface SampleContext {
  texts: SampleTexts;
  nowMs: number;
  createId: IdFactory;
}

function getStudyName(key: SampleStudyKey, texts: SampleTexts): string {
  return `${texts[key]} ${texts.studySuffix}`;
}

function createSampleStudy(
  sample: SampleStudy,
  parent: Study | undefined,
  { texts, nowMs, createId }: SampleContext,
): Study {
  const study = createStudy({
    id: createId(),
    name: getStudyName(sample.key, texts),
    mode: sample.mode,
    station: sample.station,
    createdAt: new Date(nowMs - sample.ageHours * MS_PER_HOUR).toISOString(),
    steps: sample.stepKeys.map(stepKey => {
      const name = texts[stepKey];
      const { category, ratingPercent } = getSampleStep(stepKey);
      return {
        id: parent?.steps.find(step => step.name === name)?.id ?? createId(),
        name,
        category,
        ratingPercent,
      };
    }),
  });
  return {
    ...recordSampleStudy(study, sample, texts, createId),
    parentStudyId: parent?.id ?? null,
    revision: sample.revision,
    allowancePercents: { delay: 3, personal: 5 },
    observer: texts.observer,
  };
}

function createStations(
  studies: Study[],
  { texts, createId }: SampleContext,
): Station[] {
  function createStudyStation(
    key: SampleStudyKey,
    plannedStops: PlannedStop[] = [],
  ): Omit<StudyStation, 'order'> {
    const name = texts[key];
    const studyId =
      studies.filter(study => study.name === getStudyName(key, texts)).at(-1)
        ?.id ?? null;
    return {
      id: createId(),
      kind: 'study',
      name,
      studyId,
      parallel: 1,
      plannedStops,
    };
  }

  return assignOrder([
    createStudyStation('pressBearings'),
    {
      id: createId(),
      kind: 'buffer',
      name: texts.buffer,
      capacity: 10,
      handlingInMs: 2_000,
      handlingOutMs: 2_000,
    },
    createStudyStation('fitGearSet'),
    {
      id: createId(),
      kind: 'conveyor',
      name: texts.conveyor,
      places: 6,
      transportMs: 18_000,
    },
    createStudyStation('closeHousing', [
      {
        id: createId(),
        name: texts.cartridgeChange,
        trigger: 'parts',
        interval: 60,
        durationMs: 2 * MS_PER_MINUTE,
      },
    ]),
    {
      id: createId(),
      kind: 'machine',
      name: texts.leakTest,
      fixedCycleMs: 76_000,
      parallel: 2,
      plannedStops: [
        {
          id: createId(),
          name: texts.calibration,
          trigger: 'time',
          interval: 4,
          durationMs: 6 * MS_PER_MINUTE,
        },
      ],
    },
    createStudyStation('pack'),
  ]);
}

/** Creates a gearbox assembly line that misses its takt of 45 s and meets it once rebalanced. */
export function createSample(
  texts: SampleTexts,
  nowMs: number,
  createId: IdFactory,
): { line: Line; studies: Study[] } {
  const context = { texts, nowMs, createId };
  const studies: Study[] = [];
  for (const sample of SAMPLE_STUDIES) {
    const parent = studies.find(
      study => study.name === getStudyName(sample.key, texts),
    );
    studies.push(createSampleStudy(sample, parent, context));
  }
  const line: Line = {
    id: createId(),
    name: texts.line,
    createdAt: new Date(nowMs).toISOString(),
    stations: createStations(studies, context),
    demand: { partsPerShift: 600, availableMs: 450 * MS_PER_MINUTE },
    sampleStudyIds: studies.map(study => study.id),
  };
  return { line, studies };
}
