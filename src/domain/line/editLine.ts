import { assignOrder, moveItem, removeById, upsertById } from '../collections';
import type { Line, ProcessStation, Station } from './types';

export function isProcessStation(station: Station): station is ProcessStation {
  return station.kind === 'study' || station.kind === 'machine';
}

/** Replaces the station with the same id, or appends `station`. */
export function saveStation(line: Line, station: Station): Line {
  return { ...line, stations: assignOrder(upsertById(line.stations, station)) };
}

export function removeStation(line: Line, stationId: string): Line {
  return {
    ...line,
    stations: assignOrder(removeById(line.stations, stationId)),
  };
}

export function moveStation(
  line: Line,
  fromIndex: number,
  toIndex: number,
): Line {
  return {
    ...line,
    stations: assignOrder(moveItem(line.stations, fromIndex, toIndex)),
  };
}

/** Returns the distinct ids of the studies that the stations of `line` use, in line order. */
export function getStudyIds(line: Line): string[] {
  const studyIds = line.stations.flatMap(station =>
    station.kind === 'study' ? (station.studyId ?? []) : [],
  );
  return [...new Set(studyIds)];
}

export function usesAnyStudy(line: Line, studyIds: string[]): boolean {
  return getStudyIds(line).some(studyId => studyIds.includes(studyId));
}

/** Turns each station that uses one of `studyIds` into a placeholder. */
export function detachStudies(line: Line, studyIds: string[]): Line {
  return {
    ...line,
    stations: line.stations.map(station =>
      station.kind === 'study' &&
      station.studyId !== null &&
      studyIds.includes(station.studyId)
        ? { ...station, studyId: null }
        : station,
    ),
  };
}
