import type { ComponentType, Ref } from 'react';
import type { ClockReading } from '../domain/recording/types';
import type { Language } from '../domain/text/language';

/** Key-value storage. */
export interface Store {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `rows` in one transaction. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  readTime(): ClockReading;
}

/** All paths are absolute and not percent-encoded. */
export interface Files {
  cacheDirectory: string;
  documentsDirectory: string;
  /** Creates the directory, if necessary, and excludes it from system backups. */
  createDirectory(path: string): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(
    path: string,
    position: number,
    length: number,
  ): Promise<Uint8Array>;
  getByteCount(path: string): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A path that does not exist is no error. */
  removePath(path: string): Promise<void>;
}

export interface FilePicker {
  /** Resolves to the path of a temporary copy, or to null if the user cancels. */
  pickFile(): Promise<string | null>;
}

export interface ShareSheet {
  /** Resolves also if the user cancels. `path` must lie in the cache directory. */
  shareFile(path: string, mimeType: string): Promise<{ isCancelled: boolean }>;
}

export type VideoPickResult =
  | { status: 'picked'; temporaryPath: string }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface VideoPicker {
  pickVideo(): Promise<VideoPickResult>;
  openSystemSettings(): void;
}

export type FrameIndexResult =
  /** `frameTimesMs` holds the presentation timestamps in ascending order. */
  | { status: 'indexed'; frameTimesMs: number[] }
  /** The file has no video frames, or lacks frames that its index lists. */
  | { status: 'invalid' }
  /** The index cannot be read, although a player might still open the file. */
  | { status: 'unreadable' };

export interface FrameIndex {
  readFrameTimes(path: string): Promise<FrameIndexResult>;
}

export interface VideoPlayerHandle {
  showFrame(frameMs: number): void;
  getPositionMs(): Promise<number>;
}

export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  path: string;
  isPlaying: boolean;
  rate: number;
  onLoad(durationMs: number): void;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}

export interface FontLoader {
  readFontBase64(postScriptName: string): Promise<string>;
}

export type HapticStrength = 'normal' | 'strong';

export interface Haptics {
  playPulse(strength: HapticStrength): void;
}

export interface KeepAwake {
  setActive(isActive: boolean): void;
}

export interface Locale {
  getPreferredLanguage(): Language;
}

/** Everything that the app needs from the device. Each entry point supplies one. */
export interface Platform {
  store: Store;
  clock: Clock;
  files: Files;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  videoPicker: VideoPicker;
  /** Fills its parent and keeps the video's aspect ratio. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  frameIndex: FrameIndex;
  fontLoader: FontLoader;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
}
