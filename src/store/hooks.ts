import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { LineElement } from '../domain/line/elements';
import type { LineAnalysis } from '../domain/line/lineAnalysis';
import type { Line } from '../domain/line/types';
import type { DisplayOptions, Settings } from '../domain/settings';
import type { Method } from '../domain/statistics/methods';
import type { Study } from '../domain/study/types';
import type { AppStore } from './createAppStore';
import {
  getLineAnalysis,
  getLineElements,
  selectLineById,
} from './selectors/lineSelectors';
import { selectStudies, selectStudyById } from './selectors/studySelectors';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Ignores changes while the screen is covered, so a tap in the recorder recalculates no other screen. */
export function useScreenSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  const visibleState = useRef<RootState>(useAppStore().getState());
  return useAppSelector(state => {
    if (isFocused) {
      visibleState.current = state;
    }
    return selector(visibleState.current);
  });
}

export function useSettings(): Settings {
  return useAppSelector(state => state.settings);
}

/** The state of a screen's method and unit switches, which start at the defaults. */
export function useDisplayOptions(): [
  DisplayOptions,
  (options: DisplayOptions) => void,
] {
  const { method, unit } = useSettings();
  return useState<DisplayOptions>({ method, unit });
}

/** Keeps the last value of a deleted document, which its screen shows while it closes. */
function useDocument<Value>(
  selectById: (state: RootState, id: string) => Value | undefined,
  id: string,
): Value {
  const value = useScreenSelector(state => selectById(state, id));
  const lastValue = useRef(value);
  lastValue.current = value ?? lastValue.current;
  if (!lastValue.current) {
    throw new Error(`No document has the id "${id}".`);
  }
  return lastValue.current;
}

export function useStudy(studyId: string): Study {
  return useDocument(selectStudyById, studyId);
}

export function useLine(lineId: string): Line {
  return useDocument(selectLineById, lineId);
}

export interface AnalyzedLine {
  line: Line;
  elements: LineElement[];
  /** Null while the line has an invalid station or no process station. */
  analysis: LineAnalysis | null;
}

export function useAnalyzedLine(lineId: string, method: Method): AnalyzedLine {
  const line = useLine(lineId);
  const studies = useScreenSelector(selectStudies);
  return {
    line,
    elements: getLineElements(line, studies, method),
    analysis: getLineAnalysis(line, studies, method),
  };
}
