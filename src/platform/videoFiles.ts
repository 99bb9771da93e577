import type { Files } from './types';

const VIDEO_DIRECTORY = 'videos';

/** Matches every `videoUri` that `importVideoFile` returns, and no path outside the video directory. */
export const VIDEO_URI_PATTERN = /^videos\/[\w-]+\.\w+$/;

/** A `videoUri` is relative because the path of the iOS container can change with an update. */
export function getVideoPath(files: Files, videoUri: string): string {
  return `${files.documentsDirectory}/${videoUri}`;
}

/** Moves the picker's temporary copy into the documents directory and returns its `videoUri`. */
export async function importVideoFile(
  files: Files,
  temporaryPath: string,
  fileId: string,
): Promise<string> {
  // The iOS player detects the container format by the extension.
  const extension = /\.(\w+)$/.exec(temporaryPath)?.[1] ?? 'mp4';
  const videoUri = `${VIDEO_DIRECTORY}/${fileId}.${extension}`;
  await files.createDirectory(getVideoPath(files, VIDEO_DIRECTORY));
  await files.moveFile(temporaryPath, getVideoPath(files, videoUri));
  return videoUri;
}
