import { useMemo, useState } from 'react';
import {
  canMoveBoundary,
  getAdjacentTimes,
  moveBoundary,
  remeasureTime,
} from '../../../domain/recording/moveBoundary';
import { getVideoTiming } from '../../../domain/recording/videoMarks';
import type { Study, TimeEntry } from '../../../domain/study/types';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { LabeledValue } from '../../../shared/i18n/studyTexts';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useAppDispatch, useSettings, useStudy } from '../../../store/hooks';
import { setVideoMark } from '../../../store/thunks/videoThunks';
import { usePlayback, type Playback } from './usePlayback';
import { useVideoSource, type VideoSource } from './useVideoSource';

export const EDGES = ['start', 'end'] as const;
type Edge = (typeof EDGES)[number];

interface BoundaryEditorViewModel {
  study: Study;
  subtitle: string;
  source: VideoSource;
  playback: Playback;
  edge: Edge;
  /** The adjacent times, as they are and as they would be. */
  previewRows: LabeledValue[];
  isMoved: boolean;
  isValid: boolean;
  selectEdge(edge: Edge): void;
  saveBoundary(): void;
}

function getEdgeMs(time: TimeEntry, edge: Edge): number {
  return edge === 'start' ? time.startMs : (time.endMs ?? time.startMs);
}

function findTime(
  study: Study,
  timeId: string,
): { cycleIndex: number; time: TimeEntry } {
  for (const cycle of study.cycles) {
    const time = cycle.times.find(({ id }) => id === timeId);
    if (time) {
      return { cycleIndex: cycle.index, time };
    }
  }
  throw new Error(`Study "${study.id}" has no time with the id "${timeId}".`);
}

export function useBoundaryEditorViewModel(
  studyId: string,
  timeId: string,
): BoundaryEditorViewModel {
  const { t, formatTime, formatTimeWithUnit } = useLocalizer();
  const { unit } = useSettings();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const study = useStudy(studyId);
  const { cycleIndex, time } = useMemo(
    () => findTime(study, timeId),
    [study, timeId],
  );
  const [edge, setEdge] = useState<Edge>('end');
  const boundaryMs = getEdgeMs(time, edge);
  const source = useVideoSource(study);
  const playback = usePlayback(source.frameTimesMs, boundaryMs);
  const isMoved = source.status === 'ready' && playback.frameMs !== boundaryMs;
  const isValid = canMoveBoundary(
    getVideoTiming(study),
    boundaryMs,
    playback.frameMs,
  );

  function getStepName({ stepId }: TimeEntry): string {
    return study.steps.find(step => step.id === stepId)?.name ?? '';
  }

  function describeChange(adjacentTime: TimeEntry): string {
    const movedMs = remeasureTime(
      study,
      adjacentTime,
      boundaryMs,
      playback.frameMs,
    ).durationMs;
    return isMoved && isValid
      ? `${formatTime(adjacentTime.durationMs, unit)} → ${formatTimeWithUnit(movedMs, unit)}`
      : formatTimeWithUnit(adjacentTime.durationMs, unit);
  }

  return {
    study,
    subtitle: joinDetails(
      t('study.cycleNumber', { number: cycleIndex + 1 }),
      getStepName(time),
    ),
    source,
    playback,
    edge,
    previewRows: getAdjacentTimes(study, boundaryMs).map(adjacentTime => ({
      label: getStepName(adjacentTime),
      value: describeChange(adjacentTime),
    })),
    isMoved,
    isValid,
    selectEdge: nextEdge => {
      setEdge(nextEdge);
      playback.seekTo(getEdgeMs(time, nextEdge));
    },
    saveBoundary: async () => {
      const frameMs = await playback.readFrameMs();
      if (
        dispatch(
          setVideoMark(
            studyId,
            (timing, event) => moveBoundary(timing, event, boundaryMs),
            frameMs,
          ),
        )
      ) {
        navigation.goBack();
      }
    },
  };
}
