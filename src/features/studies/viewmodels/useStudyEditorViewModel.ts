import { useState } from 'react';
import { z } from 'zod';
import { realignRunningStep } from '../../../domain/recording/videoMarks';
import { replaceSteps } from '../../../domain/study/editSteps';
import type { StepDraft } from '../../../domain/study/stepText';
import { createStudy } from '../../../domain/study/study';
import type { StudyMode } from '../../../domain/study/types';
import { getIsoTimestamp } from '../../../platform/clock';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  createNameField,
  createTextField,
} from '../../../shared/forms/fieldSchemas';
import {
  useValidatedForm,
  type ValidatedForm,
} from '../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { getMeasuringRoute } from '../../../shared/navigation/routes';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../shared/navigation/useLeaveGuard';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { createId } from '../../../store/createId';
import { useAppDispatch, useScreenSelector } from '../../../store/hooks';
import { selectRevisions } from '../../../store/selectors/studySelectors';
import { studySaved } from '../../../store/slices/studiesSlice';
import { useStepDrafts, type StepDrafts } from './useStepDrafts';

interface StudyFields {
  name: string;
  station: string;
}

export interface StudyEditorViewModel {
  isNew: boolean;
  form: ValidatedForm<StudyFields, StudyFields>;
  mode: StudyMode;
  /** The mode is fixed once the study has times, a video or another revision. */
  canChangeMode: boolean;
  steps: StepDrafts;
  leaveGuard: LeaveGuard;
  setMode(mode: StudyMode): void;
  saveStudy(): void;
}

export function useStudyEditorViewModel(
  studyId: string | undefined,
): StudyEditorViewModel {
  const localizer = useLocalizer();
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const revisions = useScreenSelector(state =>
    selectRevisions(state, studyId ?? ''),
  );
  const study = revisions.find(revision => revision.id === studyId);
  // One id for the screen's lifetime, so that a double tap on Save creates one study.
  const [newStudyId] = useState(createId);
  const [mode, setMode] = useState<StudyMode>(study?.mode ?? 'timeStudy');
  const steps = useStepDrafts(study);
  const form = useValidatedForm(
    z.object({
      name: createNameField(localizer),
      station: createTextField('nameLength', localizer),
    }),
    {
      name: study?.name ?? '',
      station: study?.station ?? '',
    },
  );
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty || steps.isDirty || (!!study && mode !== study.mode),
  );

  function storeStudy(fields: StudyFields, drafts: StepDraft[]): void {
    leaveGuard.allowLeave();
    if (study) {
      dispatch(
        studySaved(
          realignRunningStep(
            replaceSteps({ ...study, ...fields, mode }, drafts),
            createId,
          ),
        ),
      );
      navigation.goBack();
    } else {
      const newStudy = createStudy({
        ...fields,
        id: newStudyId,
        mode,
        steps: drafts,
        createdAt: getIsoTimestamp(clock),
      });
      dispatch(studySaved(newStudy));
      navigation.replace(getMeasuringRoute(newStudy), { studyId: newStudy.id });
    }
  }

  return {
    isNew: !study,
    form,
    mode,
    canChangeMode:
      !study ||
      (revisions.length === 1 &&
        study.cycles.length === 0 &&
        study.videoUri === null),
    steps,
    leaveGuard,
    setMode,
    saveStudy: form.handleSubmit(fields =>
      mode === 'simple'
        ? storeStudy(fields, [])
        : steps.submitSteps(drafts => storeStudy(fields, drafts)),
    ),
  };
}
