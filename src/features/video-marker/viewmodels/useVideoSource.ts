import { useCallback, useEffect, useMemo, useState } from 'react';
import { getLastMarkMs } from '../../../domain/recording/videoMarks';
import type { Study } from '../../../domain/study/types';
import { usePlatform } from '../../../platform/PlatformContext';
import type { FrameIndexResult } from '../../../platform/types';
import { getVideoPath } from '../../../platform/videoFiles';
import { useAppDispatch } from '../../../store/hooks';
import { attachVideo } from '../../../store/thunks/videoThunks';
import { createFallbackFrameTimes } from '../services/frames';

export type VideoProblem =
  'noVideo' | 'denied' | 'copyFailed' | 'missing' | 'unplayable' | 'tooShort';
type VideoStatus = VideoProblem | 'copying' | 'loading' | 'ready';

/** What is known so far about the file at `path`. */
interface FileState {
  path: string | null;
  problem?: 'missing' | 'unplayable';
  index?: FrameIndexResult;
  durationMs?: number;
}

export interface VideoSource {
  status: VideoStatus;
  path: string | null;
  /** Empty until the status is `ready`. */
  frameTimesMs: number[];
  isFrameRateAssumed: boolean;
  chooseVideo(): void;
  openSystemSettings(): void;
  handleLoad(durationMs: number): void;
  handleError(): void;
}

function getFileStatus(
  { path, problem, index, durationMs }: FileState,
  lastMarkMs: number | null,
): VideoStatus {
  if (path === null) {
    return 'noVideo';
  }
  if (problem || index?.status === 'invalid') {
    return problem ?? 'unplayable';
  }
  if (!index || durationMs === undefined) {
    return 'loading';
  }
  return (lastMarkMs ?? 0) > durationMs ? 'tooShort' : 'ready';
}

/** Chooses, opens and indexes the video of `study`. */
export function useVideoSource(study: Study): VideoSource {
  const { files, frameIndex, videoPicker } = usePlatform();
  const dispatch = useAppDispatch();
  const path = study.videoUri && getVideoPath(files, study.videoUri);
  const [pickStatus, setPickStatus] = useState<VideoStatus | null>(null);
  const [file, setFile] = useState<FileState>({ path });
  if (file.path !== path) {
    setFile({ path });
  }

  const updateFile = useCallback(
    (changes: Partial<FileState>) =>
      setFile(current =>
        current.path === path ? { ...current, ...changes } : current,
      ),
    [path],
  );

  useEffect(() => {
    async function inspectFile(videoPath: string): Promise<Partial<FileState>> {
      return (await files.hasFile(videoPath))
        ? { index: await frameIndex.readFrameTimes(videoPath) }
        : { problem: 'missing' };
    }
    if (path !== null) {
      inspectFile(path).then(updateFile, () =>
        updateFile({ problem: 'unplayable' }),
      );
    }
  }, [path, files, frameIndex, updateFile]);

  const { index, durationMs } = file;
  const frameTimesMs = useMemo(() => {
    if (!index || durationMs === undefined) {
      return [];
    }
    return index.status === 'indexed'
      ? index.frameTimesMs
      : createFallbackFrameTimes(durationMs);
  }, [index, durationMs]);

  async function pickAndAttachVideo(): Promise<VideoStatus | null> {
    const result = await videoPicker.pickVideo();
    switch (result.status) {
      case 'picked':
        await dispatch(attachVideo(study.id, result.temporaryPath));
        return null;
      case 'cancelled':
        return null;
      case 'denied':
        return 'denied';
      case 'failed':
        return 'unplayable';
    }
  }

  return {
    status: pickStatus ?? getFileStatus(file, getLastMarkMs(study)),
    // The player gets the file only once it is known to exist.
    path: index ? path : null,
    frameTimesMs,
    isFrameRateAssumed: index?.status === 'unreadable',
    chooseVideo: () => {
      setPickStatus('copying');
      // The player unmounts, so it must load again if the user cancels.
      updateFile({ durationMs: undefined });
      pickAndAttachVideo().then(setPickStatus, () =>
        setPickStatus('copyFailed'),
      );
    },
    openSystemSettings: videoPicker.openSystemSettings,
    handleLoad: loadedMs =>
      updateFile(
        loadedMs > 0 ? { durationMs: loadedMs } : { problem: 'unplayable' },
      ),
    handleError: () => updateFile({ problem: 'unplayable' }),
  };
}
