import { group } from 'd3-array';
import { countCompleteCycles } from './study';
import type { Study } from './types';

/** Returns the id that all revisions of a study share. */
export function getRootStudyId(study: Study): string {
  return study.parentStudyId ?? study.id;
}

/** Groups studies by root id. Each group is in ascending order of revision. */
export function groupRevisions(studies: Study[]): Map<string, Study[]> {
  const sortedStudies = [...studies].sort(
    (first, second) => first.revision - second.revision,
  );
  return group(sortedStudies, getRootStudyId);
}

export function getLatestRevision(revisions: Study[]): Study {
  return revisions[revisions.length - 1];
}

export function findLatestMeasuredRevision(
  revisions: Study[],
): Study | undefined {
  return revisions.filter(study => countCompleteCycles(study) > 0).at(-1);
}

/** Copies the latest of `revisions` with its step ids, and without times or ratings. */
export function createRevision(
  revisions: Study[],
  id: string,
  createdAt: string,
): Study {
  const source = getLatestRevision(revisions);
  return {
    ...source,
    id,
    createdAt,
    measuredAt: null,
    parentStudyId: getRootStudyId(source),
    revision: source.revision + 1,
    steps: source.steps.map(step => ({ ...step, ratingPercent: undefined })),
    lapAssessment: source.lapAssessment && {
      ...source.lapAssessment,
      ratingPercent: undefined,
    },
    cycles: [],
    interruptions: [],
    videoProgress: undefined,
  };
}

/** Makes the oldest remaining revision of each study the parent of its other revisions. */
export function relinkRevisions(studies: Study[]): Study[] {
  return [...groupRevisions(studies).values()].flatMap(revisions =>
    revisions.map((study, index) => {
      const parentStudyId = index === 0 ? null : revisions[0].id;
      return study.parentStudyId === parentStudyId
        ? study
        : { ...study, parentStudyId };
    }),
  );
}
