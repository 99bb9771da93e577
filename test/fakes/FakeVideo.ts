import { range } from 'd3-array';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type {
  FrameIndexResult,
  VideoPickResult,
  VideoPlayerProps,
} from '../../src/platform/types';
import type { FakeFiles } from './FakeFiles';

/** A picker, a frame index and a player for one clip. */
export class FakeVideo {
  durationMs = 60_000;
  frameDurationMs = 40;
  pickStatus: VideoPickResult['status'] = 'picked';
  pickedBytes: Uint8Array = new Uint8Array(1);
  indexStatus: FrameIndexResult['status'] = 'indexed';
  isPlayable = true;
  positionMs = 0;
  playerProps: VideoPlayerProps | null = null;
  hasOpenedSettings = false;
  private readonly files: FakeFiles;

  constructor(files: FakeFiles) {
    this.files = files;
  }

  pickVideo = async (): Promise<VideoPickResult> => {
    if (this.pickStatus !== 'picked') {
      return { status: this.pickStatus };
    }
    await this.files.appendBytes('/cache/clip.mp4', this.pickedBytes);
    return { status: 'picked', temporaryPath: '/cache/clip.mp4' };
  };

  openSystemSettings = () => {
    this.hasOpenedSettings = true;
  };

  readFrameTimes = async (): Promise<FrameIndexResult> =>
    this.indexStatus === 'indexed'
      ? {
          status: 'indexed',
          frameTimesMs: range(0, this.durationMs, this.frameDurationMs),
        }
      : { status: this.indexStatus };
}

export function createFakePlayer(video: FakeVideo) {
  return function FakePlayer(props: VideoPlayerProps) {
    video.playerProps = props;
    useImperativeHandle(props.ref, () => ({
      showFrame: frameMs => {
        video.positionMs = frameMs;
      },
      getPositionMs: async () => video.positionMs,
    }));
    const loadClip = useEffectEvent(() =>
      video.isPlayable ? props.onLoad(video.durationMs) : props.onError(),
    );
    useEffect(() => loadClip(), []);
    return null;
  };
}
