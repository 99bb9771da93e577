import { max, sum } from 'd3-array';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { Line } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import { countCompleteCycles } from '../../../domain/study/study';
import type { Study, StudyMode } from '../../../domain/study/types';
import { usePlatform } from '../../../platform/PlatformContext';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { KeyFigure } from '../../../shared/i18n/lineTexts';
import { NO_VALUE } from '../../../shared/i18n/localizer';
import { getMeasuringRoute } from '../../../shared/navigation/routes';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useAppDispatch,
  useScreenSelector,
  useSettings,
} from '../../../store/hooks';
import { selectLines } from '../../../store/selectors/lineSelectors';
import {
  searchRevisionGroups,
  selectRevisionGroups,
} from '../../../store/selectors/studySelectors';
import { addSampleLine } from '../../../store/thunks/dataThunks';
import { deleteStudies } from '../../../store/thunks/studyThunks';
import { describeDay } from '../services/describeDay';

export interface StudiesDialogRequest {
  kind: 'menu' | 'delete';
  revisions: Study[];
}

export interface StudiesViewModel extends DialogState<StudiesDialogRequest> {
  hasStudies: boolean;
  figures: KeyFigure[];
  /** The revisions of each study that matches the search and the mode filter. */
  visibleGroups: Study[][];
  lines: Line[];
  options: DisplayOptions;
  query: string;
  modeFilter: StudyMode | null;
  setQuery(query: string): void;
  setModeFilter(mode: StudyMode | null): void;
  clearFilters(): void;
  describeMeasuredDay(study: Study): string | null;
  createStudy(): void;
  openStudy(studyId: string): void;
  editStudy(study: Study): void;
  measureStudy(study: Study): void;
  deleteStudy(studyIds: string[]): void;
  loadSample(): void;
}

export function useStudiesViewModel(): StudiesViewModel {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const dialogState = useDialog<StudiesDialogRequest>();
  const groups = useScreenSelector(selectRevisionGroups);
  const [query, setQuery] = useState('');
  const [modeFilter, setModeFilter] = useState<StudyMode | null>(null);
  const deferredQuery = useDeferredValue(query);

  const visibleGroups = useMemo(
    () =>
      searchRevisionGroups(groups, deferredQuery).filter(
        ([study]) => modeFilter === null || study.mode === modeFilter,
      ),
    [groups, deferredQuery, modeFilter],
  );
  const { cycleCount, lastMeasuredAt } = useMemo(() => {
    const studies = groups.flat();
    return {
      cycleCount: sum(studies, countCompleteCycles),
      lastMeasuredAt: max(studies, study => study.measuredAt),
    };
  }, [groups]);

  function describeTimestamp(
    timestamp: string | null | undefined,
  ): string | null {
    return timestamp
      ? describeDay(timestamp, clock.readTime().wallMs, localizer)
      : null;
  }

  return {
    ...dialogState,
    hasStudies: groups.length > 0,
    figures: [
      {
        label: t('studies.studyTotal', { count: groups.length }),
        value: formatNumber(groups.length),
      },
      {
        label: t('studies.cycleTotal', { count: cycleCount }),
        value: formatNumber(cycleCount),
      },
      {
        label: t('studies.lastMeasured'),
        value: describeTimestamp(lastMeasuredAt) ?? NO_VALUE,
      },
    ],
    visibleGroups,
    lines: useScreenSelector(selectLines),
    options: useSettings(),
    query,
    modeFilter,
    setQuery,
    setModeFilter,
    clearFilters: () => {
      setQuery('');
      setModeFilter(null);
    },
    describeMeasuredDay: study => describeTimestamp(study.measuredAt),
    createStudy: () => navigation.navigate('StudyEditor', {}),
    openStudy: useCallback(
      (studyId: string) => navigation.navigate('StudyResults', { studyId }),
      [navigation],
    ),
    editStudy: study =>
      navigation.navigate('StudyEditor', { studyId: study.id }),
    measureStudy: study =>
      navigation.navigate(getMeasuringRoute(study), { studyId: study.id }),
    deleteStudy: studyIds => {
      dialogState.closeDialog();
      dispatch(deleteStudies(studyIds));
    },
    loadSample: () =>
      dispatch(addSampleLine(t('sample', { returnObjects: true }))),
  };
}
