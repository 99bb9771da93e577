import { Buffer } from 'buffer/';
import { createGzip } from 'react-zlib-js';
import { detachStudies, getStudyIds } from '../../../domain/line/editLine';
import type { Line } from '../../../domain/line/types';
import type { SimRun } from '../../../domain/simulation/types';
import { relinkRevisions } from '../../../domain/study/revisions';
import type { Study } from '../../../domain/study/types';
import { reportProgress, type TaskOptions } from '../../../platform/scheduler';
import {
  COLLECTION_NAMES,
  SCHEMA_VERSION,
  type CollectionName,
  type UserData,
} from '../../../store/types';
import { BACKUP_FORMAT, checkBackupSize } from './backupFormat';
import { createChunkWriter } from './chunkWriter';
import { compactStudy } from './compactStudy';

/** Higher levels take several times as long in an interpreter, for a file that is little smaller. */
const GZIP_LEVEL = 1;
const MIN_CHUNK_LENGTH = 32 * 1024;
/** Each chunk is compressed in one piece on the JavaScript thread. */
const MAX_CHUNK_BYTES = 64 * 1024;

/** An unreadable row can leave references to a missing document, which a restore would refuse. */
function listDocuments({
  studies,
  lines,
  simRuns,
}: UserData): Record<CollectionName, (Study | Line | SimRun)[]> {
  return {
    studies: relinkRevisions(Object.values(studies)),
    lines: Object.values(lines).map(line =>
      detachStudies(
        line,
        getStudyIds(line).filter(studyId => !studies[studyId]),
      ),
    ),
    simRuns: Object.values(simRuns).filter(run => lines[run.lineId]),
  };
}

/** Yields the JSON text of the backup in parts, each with the progress after it. */
function* serializeBackup(
  data: UserData,
  createdAt: string,
): Generator<[text: string, progress: number]> {
  const documents = listDocuments(data);
  const totalCount = Object.values(documents).flat().length;
  const settings = { ...data.settings, lastBackupAt: createdAt };
  let text = JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    settings,
  }).slice(0, -1);
  let writtenCount = 0;
  for (const name of COLLECTION_NAMES) {
    text += `,"${name}":[`;
    for (const [index, document] of documents[name].entries()) {
      const value = 'cycles' in document ? compactStudy(document) : document;
      text += (index > 0 ? ',' : '') + JSON.stringify(value);
      writtenCount += 1;
      if (text.length >= MIN_CHUNK_LENGTH) {
        yield [text, writtenCount / totalCount];
        text = '';
      }
    }
    text += ']';
  }
  yield [`${text}}`, 1];
}

/** Returns the bytes of the backup file: gzip-compressed JSON. */
export async function encodeBackup(
  data: UserData,
  createdAt: string,
  options: TaskOptions = {},
): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const gzip = createChunkWriter(createGzip({ level: GZIP_LEVEL }), chunk =>
    outputChunks.push(chunk),
  );
  let byteCount = 0;
  for (const [text, progress] of serializeBackup(data, createdAt)) {
    // The stream would copy a plain Uint8Array byte by byte.
    const bytes = Buffer.from(new TextEncoder().encode(text).buffer);
    byteCount += bytes.length;
    checkBackupSize(byteCount);
    for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
      await gzip.writeChunk(bytes.slice(offset, offset + MAX_CHUNK_BYTES));
    }
    reportProgress(options, progress);
  }
  await gzip.endStream();
  return Buffer.concat(outputChunks);
}
