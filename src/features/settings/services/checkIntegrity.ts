import { LIMITS } from '../../../domain/limits';
import { getStudyIds, isProcessStation } from '../../../domain/line/editLine';
import type { Line } from '../../../domain/line/types';
import { getRootStudyId } from '../../../domain/study/revisions';
import { countTimes } from '../../../domain/study/study';
import type { Study } from '../../../domain/study/types';
import type { UserData } from '../../../store/types';
import { BackupError } from './backupFormat';

function checkReference(isValid: boolean, location: string): void {
  if (!isValid) {
    throw new BackupError({ kind: 'brokenReference', location });
  }
}

function checkValue(isValid: boolean, location: string): void {
  if (!isValid) {
    throw new BackupError({ kind: 'invalidValue', location });
  }
}

export function checkUniqueIds(
  items: { id: string }[],
  location: string,
): void {
  if (new Set(items.map(item => item.id)).size < items.length) {
    throw new BackupError({ kind: 'duplicateId', location });
  }
}

export function checkStudy(study: Study, location: string): void {
  const { steps, cycles, interruptions, videoProgress } = study;
  if (countTimes(study) > LIMITS.timeCount) {
    throw new BackupError({ kind: 'overLimit', limitName: 'timeCount' });
  }
  const times = cycles.flatMap(cycle => cycle.times);
  checkUniqueIds(steps, `${location}.steps`);
  checkUniqueIds([...cycles, ...times], `${location}.cycles`);
  checkUniqueIds(interruptions, `${location}.interruptions`);

  const isSimple = study.mode === 'simple';
  checkValue(
    isSimple === (steps.length === 0) &&
      steps.every((step, index) => step.order === index),
    `${location}.steps`,
  );
  checkValue(
    cycles.every(
      (cycle, index) =>
        cycle.index === index &&
        !cycle.skippedStepIds?.some(stepId =>
          cycle.times.some(time => time.stepId === stepId),
        ),
    ),
    `${location}.cycles`,
  );

  const stepIds = new Set(isSimple ? [null] : steps.map(step => step.id));
  const cycleIds = new Set([null, ...cycles.map(cycle => cycle.id)]);
  const usedStepIds = [
    ...times.map(time => time.stepId),
    ...cycles.flatMap(cycle => cycle.skippedStepIds ?? []),
  ];
  checkReference(
    usedStepIds.every(stepId => stepIds.has(stepId)),
    `${location}.cycles`,
  );
  checkReference(
    interruptions.every(({ cycleId }) => cycleIds.has(cycleId)),
    `${location}.interruptions`,
  );
  checkReference(
    !videoProgress?.runningStep ||
      stepIds.has(videoProgress.runningStep.stepId),
    `${location}.videoProgress`,
  );
}

export function checkLine({ stations }: Line, location: string): void {
  checkUniqueIds(
    [
      ...stations,
      ...stations
        .filter(isProcessStation)
        .flatMap(station => station.plannedStops),
    ],
    `${location}.stations`,
  );
  checkValue(
    stations.every((station, index) => station.order === index),
    `${location}.stations`,
  );
}

/** Checks the references between documents. A proposal or a run may name deleted stations and steps. */
export function checkReferences({ studies, lines, simRuns }: UserData): void {
  for (const { id, mode, parentStudyId } of Object.values(studies)) {
    const parent = studies[parentStudyId ?? id];
    checkReference(
      parent?.parentStudyId === null && parent.mode === mode,
      `studies.${id}.parentStudyId`,
    );
  }
  checkUniqueIds(
    Object.values(studies).map(study => ({
      id: `${getRootStudyId(study)}/${study.revision}`,
    })),
    'studies.revision',
  );
  for (const line of Object.values(lines)) {
    checkReference(
      getStudyIds(line).every(studyId => studyId in studies),
      `lines.${line.id}.stations`,
    );
  }
  for (const run of Object.values(simRuns)) {
    checkReference(run.lineId in lines, `simRuns.${run.id}.lineId`);
  }
}
