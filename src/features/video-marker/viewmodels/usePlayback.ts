import { bisectCenter } from 'd3-array';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { clampNumber } from '../../../domain/arithmetic';
import { roundMs } from '../../../domain/time/units';
import type { VideoPlayerHandle } from '../../../platform/types';
import { findFrameIndex } from '../services/frames';

export const PLAYBACK_RATES = [0.25, 0.5, 1, 2];

export interface Playback {
  playerRef: RefObject<VideoPlayerHandle | null>;
  frameIndex: number;
  /** The timestamp of the current frame, in whole milliseconds. */
  frameMs: number;
  lastFrameMs: number;
  isPlaying: boolean;
  rate: number;
  setRate(rate: number): void;
  togglePlaying(): void;
  seekTo(positionMs: number): void;
  stepFrames(frameCount: number): void;
  stepTime(durationMs: number): void;
  /** Resolves to the timestamp of the frame on screen, also during playback. */
  readFrameMs(): Promise<number>;
  handleProgress(positionMs: number): void;
  handleEnd(): void;
}

/** Keeps the current frame in JavaScript, since the player reports it late or not at all. */
export function usePlayback(
  frameTimesMs: number[],
  initialPositionMs: number,
): Playback {
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [frameIndex, setFrameIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  const lastIndex = frameTimesMs.length - 1;

  function getFrameMs(index: number): number {
    return roundMs(frameTimesMs[index] ?? 0);
  }

  function showFrame(index: number): void {
    const nextIndex = clampNumber(index, 0, lastIndex);
    setIsPlaying(false);
    setFrameIndex(nextIndex);
    playerRef.current?.showFrame(frameTimesMs[nextIndex]);
  }

  function seekTo(positionMs: number): void {
    showFrame(findFrameIndex(frameTimesMs, positionMs));
  }

  async function readFrameIndex(): Promise<number> {
    return isPlaying && playerRef.current
      ? findFrameIndex(frameTimesMs, await playerRef.current.getPositionMs())
      : frameIndex;
  }

  const showInitialFrame = useEffectEvent(() => seekTo(initialPositionMs));
  useEffect(() => {
    if (frameTimesMs.length > 0) {
      showInitialFrame();
    }
  }, [frameTimesMs]);

  // The player runs on until it receives `isPlaying`, so the frame is set again once it has paused.
  const restoreFrame = useEffectEvent(
    () =>
      lastIndex >= 0 && playerRef.current?.showFrame(frameTimesMs[frameIndex]),
  );
  useEffect(() => {
    if (!isPlaying) {
      restoreFrame();
    }
  }, [isPlaying]);

  return {
    playerRef,
    frameIndex,
    frameMs: getFrameMs(frameIndex),
    lastFrameMs: getFrameMs(lastIndex),
    isPlaying,
    rate,
    setRate,
    togglePlaying: async () => {
      if (isPlaying) {
        showFrame(await readFrameIndex());
        return;
      }
      if (frameIndex === lastIndex) {
        showFrame(0);
      }
      setIsPlaying(true);
    },
    seekTo,
    stepFrames: async frameCount =>
      showFrame((await readFrameIndex()) + frameCount),
    stepTime: async durationMs =>
      showFrame(
        bisectCenter(
          frameTimesMs,
          frameTimesMs[await readFrameIndex()] + durationMs,
        ),
      ),
    readFrameMs: async () => getFrameMs(await readFrameIndex()),
    handleProgress: positionMs =>
      isPlaying && setFrameIndex(findFrameIndex(frameTimesMs, positionMs)),
    handleEnd: () => isPlaying && showFrame(lastIndex),
  };
}
