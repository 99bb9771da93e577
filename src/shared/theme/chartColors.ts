import type { MachineState } from '../../domain/simulation/types';

const LIGHT_LABEL = '#ffffff';
const DARK_LABEL = '#0f172a';

/** The fill of each kind of bar segment and the color of its label, in both themes and in the PDF. */
export const SEGMENT_COLORS = {
  step: { fill: '#2563eb', label: LIGHT_LABEL },
  alternateStep: { fill: '#93c5fd', label: DARK_LABEL },
  valueAdding: { fill: '#2563eb', label: LIGHT_LABEL },
  necessary: { fill: '#93c5fd', label: DARK_LABEL },
  waste: { fill: '#f59e0b', label: DARK_LABEL },
  uncategorized: { fill: '#c4b5fd', label: DARK_LABEL },
  machine: { fill: '#0e7490', label: LIGHT_LABEL },
  moved: { fill: '#34d399', label: DARK_LABEL },
  stops: { fill: '#94a3b8', label: DARK_LABEL },
} as const;

export type SegmentKind = keyof typeof SEGMENT_COLORS;

export const STATE_COLORS: Record<MachineState, string> = {
  working: '#2563eb',
  blocked: '#f59e0b',
  idle: '#55647d',
  plannedStop: '#a8b5c8',
  failed: '#ef4444',
};

export const SERIES_COLORS = {
  actual: '#3b82f6',
  reference: '#8190a8',
} as const;
