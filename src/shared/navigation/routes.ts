import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { StationKind } from '../../domain/line/types';
import type { DisplayOptions } from '../../domain/settings';
import type { Study } from '../../domain/study/types';

export interface ExportSubject {
  kind: 'line' | 'study';
  id: string;
}

/** Routes carry ids, never documents. */
export type RouteParams = {
  Studies: undefined;
  Lines: undefined;
  Settings: undefined;
  StudyEditor: { studyId?: string };
  Recorder: { studyId: string };
  VideoMarker: { studyId: string };
  BoundaryEditor: { studyId: string; timeId: string };
  StudyResults: { studyId: string };
  StandardTime: { studyId: string; options: DisplayOptions };
  RevisionComparison: { studyId: string; options: DisplayOptions };
  LineBuilder: { lineId: string };
  StationEditor: { lineId: string; kind: StationKind; stationId?: string };
  LineAnalysis: { lineId: string };
  Rebalancing: { lineId: string; options: DisplayOptions };
  Simulation: {
    lineId: string;
    options: DisplayOptions;
    usesProposal?: boolean;
  };
  Export: { subject: ExportSubject; options: DisplayOptions };
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;
export type StackNavigation = NativeStackNavigationProp<RouteParams>;

export function getMeasuringRoute(study: Study): 'Recorder' | 'VideoMarker' {
  return study.mode === 'video' ? 'VideoMarker' : 'Recorder';
}
