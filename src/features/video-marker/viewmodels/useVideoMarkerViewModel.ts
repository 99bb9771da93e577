import { useEffect, useEffectEvent, useState } from 'react';
import { findReachedLimit } from '../../../domain/recording/openCycle';
import { advanceStep } from '../../../domain/recording/timing';
import type { Timing, TimingOperation } from '../../../domain/recording/types';
import {
  getLastMarkMs,
  getVideoTiming,
  setVideoPosition,
  toggleInterruption,
} from '../../../domain/recording/videoMarks';
import type { TimeUnit } from '../../../domain/time/units';
import { usePlatform } from '../../../platform/PlatformContext';
import { useKeepAwake } from '../../../shared/hooks/useKeepAwake';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useAppDispatch, useSettings, useStudy } from '../../../store/hooks';
import { updateStudy } from '../../../store/thunks/studyThunks';
import {
  removeVideoMark,
  setVideoMark,
} from '../../../store/thunks/videoThunks';
import { usePlayback, type Playback } from './usePlayback';
import { useVideoSource, type VideoSource } from './useVideoSource';

const POSITION_SAVE_DELAY_MS = 500;

export interface VideoMarkerViewModel {
  timing: Timing;
  unit: TimeUnit;
  source: VideoSource;
  playback: Playback;
  hasMarks: boolean;
  error: string | null;
  markBoundary(): void;
  markInterruption(): void;
  undoMark(): void;
  showResults(): void;
}

/** Stores the position once it has settled, and when the screen closes. */
function useSavedPosition(studyId: string, positionMs: number | null): void {
  const dispatch = useAppDispatch();
  const savePosition = useEffectEvent(() => {
    if (positionMs !== null) {
      dispatch(
        updateStudy(studyId, study => setVideoPosition(study, positionMs)),
      );
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => savePosition(), POSITION_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [positionMs]);
  useEffect(() => () => savePosition(), []);
}

export function useVideoMarkerViewModel(studyId: string): VideoMarkerViewModel {
  const { t, describeLimit, formatTime } = useLocalizer();
  const { haptics } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const study = useStudy(studyId);
  const source = useVideoSource(study);
  const playback = usePlayback(
    source.frameTimesMs,
    study.videoProgress?.positionMs ?? 0,
  );
  const [isMarkRefused, setIsMarkRefused] = useState(false);
  const timing = getVideoTiming(study);
  const lastMarkMs = getLastMarkMs(study);
  useSavedPosition(
    studyId,
    source.status === 'ready' ? playback.frameMs : null,
  );
  useKeepAwake();

  async function markFrame(operation: TimingOperation): Promise<void> {
    const isAccepted = dispatch(
      setVideoMark(studyId, operation, await playback.readFrameMs()),
    );
    setIsMarkRefused(!isAccepted);
    if (isAccepted) {
      haptics.playPulse('normal');
    }
  }

  function getError(): string | null {
    if (
      isMarkRefused &&
      lastMarkMs !== null &&
      playback.frameMs <= lastMarkMs
    ) {
      return t('video.markTooEarly', { time: formatTime(lastMarkMs, 'mmss') });
    }
    const reachedLimit = findReachedLimit(timing);
    return reachedLimit && describeLimit(reachedLimit);
  }

  return {
    timing,
    unit: useSettings().unit,
    source,
    playback,
    hasMarks: lastMarkMs !== null,
    error: getError(),
    markBoundary: () => markFrame(advanceStep),
    markInterruption: () => markFrame(toggleInterruption),
    undoMark: () => {
      setIsMarkRefused(false);
      playback.seekTo(dispatch(removeVideoMark(studyId)));
    },
    showResults: () => navigation.popTo('StudyResults', { studyId }),
  };
}
