import { useDeferredValue, useMemo, useState } from 'react';
import {
  findLatestMeasuredRevision,
  getLatestRevision,
} from '../../../domain/study/revisions';
import type { Study } from '../../../domain/study/types';
import { useScreenSelector } from '../../../store/hooks';
import {
  searchRevisionGroups,
  selectRevisionGroups,
} from '../../../store/selectors/studySelectors';

interface StudyPickerViewModel {
  /** For each study, its latest revision with a complete cycle, or else its latest. */
  studies: Study[];
  query: string;
  setQuery(query: string): void;
}

export function useStudyPickerViewModel(): StudyPickerViewModel {
  const groups = useScreenSelector(selectRevisionGroups);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const studies = useMemo(
    () =>
      searchRevisionGroups(groups, deferredQuery).map(
        revisions =>
          findLatestMeasuredRevision(revisions) ?? getLatestRevision(revisions),
      ),
    [groups, deferredQuery],
  );
  return { studies, query, setQuery };
}
