import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { removeById, upsertById } from '../../../domain/collections';
import { removeStation, saveStation } from '../../../domain/line/editLine';
import type { Line, PlannedStop, Station } from '../../../domain/line/types';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import type { Study } from '../../../domain/study/types';
import type { TimeUnit } from '../../../domain/time/units';
import {
  useValidatedForm,
  type ValidatedForm,
} from '../../../shared/forms/useValidatedForm';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { RouteParams } from '../../../shared/navigation/routes';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../shared/navigation/useLeaveGuard';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { createId } from '../../../store/createId';
import {
  useAppDispatch,
  useLine,
  useScreenSelector,
  useSettings,
} from '../../../store/hooks';
import {
  getStudyAnalysis,
  selectStudyById,
} from '../../../store/selectors/studySelectors';
import { updateLine } from '../../../store/thunks/lineThunks';
import {
  createStationFields,
  createStationSchema,
  toStationFields,
  type StationFields,
} from '../services/stationForm';

export type StationDialogRequest =
  { kind: 'study' | 'delete' } | { kind: 'stop'; stop?: PlannedStop };

export interface StationEditorViewModel extends DialogState<StationDialogRequest> {
  line: Line;
  /** Undefined for a new station. */
  station: Station | undefined;
  form: ValidatedForm<StationFields, Station>;
  unit: TimeUnit;
  plannedStops: PlannedStop[];
  studyAnalysis: StudyAnalysis | undefined;
  leaveGuard: LeaveGuard;
  selectStudy(study: Study): void;
  saveStop(stop: Omit<PlannedStop, 'id'>, stopId?: string): void;
  removeStop(stopId: string): void;
  submitStation(): void;
  deleteStation(): void;
}

export function useStationEditorViewModel({
  lineId,
  kind,
  stationId,
}: RouteParams['StationEditor']): StationEditorViewModel {
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { unit, method } = useSettings();
  const line = useLine(lineId);
  const [station] = useState(() =>
    line.stations.find(({ id }) => id === stationId),
  );
  const [initialFields] = useState(() =>
    station
      ? toStationFields(station, unit, localizer)
      : createStationFields(createId(), kind, localizer),
  );
  const form = useValidatedForm(
    createStationSchema(unit, localizer),
    initialFields,
  );
  const [plannedStops = [], studyId] = useWatch({
    control: form.control,
    name: ['plannedStops', 'studyId'],
  });
  const study = useScreenSelector(state =>
    selectStudyById(state, studyId ?? ''),
  );
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  function changeLineAndLeave(update: (currentLine: Line) => Line): void {
    leaveGuard.allowLeave();
    dispatch(updateLine(lineId, update));
    navigation.goBack();
  }

  function setStops(stops: PlannedStop[]): void {
    form.setValue('plannedStops', stops, { shouldDirty: true });
  }

  return {
    ...useDialog<StationDialogRequest>(),
    line,
    station,
    form,
    unit,
    plannedStops,
    studyAnalysis: study && getStudyAnalysis(study, method),
    leaveGuard,
    selectStudy: nextStudy => {
      // A name that the user typed is kept; one that came from the previous study is replaced.
      if (form.getValues('name') === study?.name) {
        form.setValue('name', nextStudy.name, { shouldDirty: true });
      }
      form.setValue('studyId', nextStudy.id, { shouldDirty: true });
    },
    saveStop: (stop, stopId = createId()) =>
      setStops(upsertById(plannedStops, { ...stop, id: stopId })),
    removeStop: stopId => setStops(removeById(plannedStops, stopId)),
    submitStation: form.handleSubmit(values =>
      changeLineAndLeave(currentLine => saveStation(currentLine, values)),
    ),
    deleteStation: () =>
      changeLineAndLeave(currentLine =>
        removeStation(currentLine, initialFields.id),
      ),
  };
}
