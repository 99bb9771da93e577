import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoPlayerProps } from '../../src/platform/types';
import { useInterval } from '../../src/shared/hooks/useInterval';
import { hasFault } from '../faults';
import { CLIP_DURATION_MS, FRAME_DURATION_MS } from './fakeVideo';
import { PressScene } from './PressScene';

const TICK_INTERVAL_MS = 40;

export function FakeVideoPlayer({
  ref,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const [positionMs, setPositionMs] = useState(0);
  useImperativeHandle(ref, () => ({
    showFrame: setPositionMs,
    getPositionMs: async () => positionMs,
  }));

  const loadClip = useEffectEvent(() =>
    hasFault('videoPlayer') ? onError() : onLoad(CLIP_DURATION_MS),
  );
  useEffect(() => loadClip(), []);

  function advancePosition(): void {
    const nextPositionMs = positionMs + TICK_INTERVAL_MS * rate;
    if (nextPositionMs >= CLIP_DURATION_MS) {
      onEnd();
    } else {
      setPositionMs(nextPositionMs);
      onProgress(nextPositionMs);
    }
  }
  useInterval(advancePosition, TICK_INTERVAL_MS, isPlaying);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <PressScene
        frameIndex={Math.floor((positionMs + 0.5) / FRAME_DURATION_MS)}
      />
    </View>
  );
}
