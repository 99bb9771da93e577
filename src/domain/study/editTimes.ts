import { updateById } from '../collections';
import { getPendingSteps } from './study';
import type { Cycle, Study, TimeEntry } from './types';

interface TimeReference {
  cycleId: string;
  timeId: string;
}

function updateCycle(
  study: Study,
  cycleId: string,
  update: (cycle: Cycle) => Cycle,
): Study {
  return { ...study, cycles: updateById(study.cycles, cycleId, update) };
}

function updateTime(
  study: Study,
  { cycleId, timeId }: TimeReference,
  update: (time: TimeEntry) => TimeEntry,
): Study {
  return updateCycle(study, cycleId, cycle => ({
    ...cycle,
    times: updateById(cycle.times, timeId, update),
  }));
}

/** Sets the duration of a time and keeps its measured value. */
export function editTime(
  study: Study,
  reference: TimeReference,
  durationMs: number,
): Study {
  return updateTime(study, reference, time => {
    const measuredMs = time.measuredMs ?? time.durationMs;
    return {
      ...time,
      durationMs,
      measuredMs: durationMs === measuredMs ? undefined : measuredMs,
    };
  });
}

/** Deletes or restores a time. An unfinished last step completes its cycle while it is restored. */
export function setTimeDeleted(
  study: Study,
  reference: TimeReference,
  deleted: boolean,
): Study {
  const updatedStudy = updateTime(study, reference, time => ({
    ...time,
    deleted,
  }));
  return updateCycle(updatedStudy, reference.cycleId, cycle => {
    const isUnfinished = cycle.times.some(
      time => time.id === reference.timeId && time.flag === 'unfinished',
    );
    const isLastStep = getPendingSteps(study.steps, cycle).length === 0;
    return isUnfinished && isLastStep
      ? { ...cycle, complete: !deleted }
      : cycle;
  });
}

export function setCycleDeleted(
  study: Study,
  cycleId: string,
  deleted: boolean,
): Study {
  return updateCycle(study, cycleId, cycle => ({ ...cycle, deleted }));
}

export function setInterruptionNote(
  study: Study,
  interruptionId: string,
  note: string,
): Study {
  return {
    ...study,
    interruptions: updateById(
      study.interruptions,
      interruptionId,
      interruption => ({ ...interruption, note }),
    ),
  };
}
