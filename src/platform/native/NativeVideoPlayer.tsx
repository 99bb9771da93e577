import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Video, type VideoRef } from 'react-native-video';
import { removeBinaryError } from '../../domain/arithmetic';
import { MS_PER_SECOND } from '../../domain/time/units';
import type { VideoPlayerProps } from '../types';
import { toFileUri } from './fileUri';

const PROGRESS_INTERVAL_MS = 100;

/**
 * Android shows the first frame at or after the seek target, and iOS the last
 * at or before it. Both take the target in whole milliseconds.
 */
function getSeekTargetMs(frameMs: number): number {
  return (
    Math.floor(removeBinaryError(frameMs)) + (Platform.OS === 'android' ? 0 : 2)
  );
}

export function NativeVideoPlayer({
  ref,
  path,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  // On iOS a change of rate plays a few frames even while paused, so it waits for playback.
  const playerRate = useRef(rate);
  if (isPlaying) {
    playerRate.current = rate;
  }
  const source = useMemo(() => ({ uri: toFileUri(path) }), [path]);

  useImperativeHandle(ref, () => ({
    showFrame: frameMs =>
      videoRef.current?.seek(getSeekTargetMs(frameMs) / MS_PER_SECOND, 0),
    getPositionMs: async () =>
      ((await videoRef.current?.getCurrentPosition()) ?? 0) * MS_PER_SECOND,
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      rate={playerRate.current}
      resizeMode="contain"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={event => onLoad(event.duration * MS_PER_SECOND)}
      onProgress={event => onProgress(event.currentTime * MS_PER_SECOND)}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
