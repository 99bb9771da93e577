import { useState } from 'react';
import { moveItem, removeById, updateById } from '../../../domain/collections';
import { LIMITS } from '../../../domain/limits';
import { countStepTimes } from '../../../domain/study/editSteps';
import {
  matchStepNames,
  parseStepNames,
  type StepDraft,
} from '../../../domain/study/stepText';
import type { Study } from '../../../domain/study/types';
import { normalizeText } from '../../../domain/text/normalizeText';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { createId } from '../../../store/createId';
import { findStepLimitError } from '../services/validateSteps';

export const STEP_VIEWS = ['list', 'text'] as const;
type StepView = (typeof STEP_VIEWS)[number];

export type StepDialogRequest =
  | { kind: 'reorder'; stepId: string }
  | { kind: 'remove'; step: StepDraft; timeCount: number; onRemove(): void }
  | {
      kind: 'unmatched';
      step: StepDraft;
      timeCount: number;
      newSteps: StepDraft[];
      onRemove(): void;
      onRename(newStep: StepDraft): void;
    };

export interface StepDrafts extends DialogState<StepDialogRequest> {
  view: StepView;
  drafts: StepDraft[];
  text: string;
  stepCount: number;
  isDirty: boolean;
  error: string | null;
  /** The step whose field takes the focus when it appears. */
  addedStepId: string | null;
  switchView(view: StepView): void;
  setText(text: string): void;
  addStep(index: number): void;
  renameStep(stepId: string, name: string): void;
  removeStep(step: StepDraft): void;
  moveStep(fromIndex: number, toIndex: number): void;
  /** Calls `onResolved` once the steps are valid and every step with times is accounted for. */
  submitSteps(onResolved: (steps: StepDraft[]) => void): void;
}

/** The steps of the editor, as a list or as text. The text is never rewritten while it is shown. */
export function useStepDrafts(study: Study | undefined): StepDrafts {
  const localizer = useLocalizer();
  const dialogState = useDialog<StepDialogRequest>();
  const { openDialog, closeDialog } = dialogState;
  const [view, setView] = useState<StepView>('list');
  const [drafts, setDrafts] = useState<StepDraft[]>(
    () => study?.steps.map(({ id, name }) => ({ id, name })) ?? [],
  );
  const [text, setText] = useState('');
  const [addedStepId, setAddedStepId] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<'noStep' | 'stepCount' | null>(null);

  const namedDrafts = drafts
    .map(({ id, name }) => ({ id, name: normalizeText(name) }))
    .filter(({ name }) => name !== '');
  const names =
    view === 'text'
      ? parseStepNames(text)
      : namedDrafts.map(draft => draft.name);
  const limitError = findStepLimitError(names, localizer);

  function getError(): string | null {
    if (refusal === 'noStep' && names.length === 0) {
      return localizer.t('studyEditor.stepRequired');
    }
    return refusal === 'stepCount' && drafts.length >= LIMITS.stepCount
      ? localizer.describeLimit('stepCount')
      : limitError;
  }

  function countTimes(step: StepDraft): number {
    return study ? countStepTimes(study, step.id) : 0;
  }

  function askAboutUnmatched(
    [step, ...laterSteps]: StepDraft[],
    steps: StepDraft[],
    onResolved: (steps: StepDraft[]) => void,
  ): void {
    if (!step) {
      closeDialog();
      setDrafts(steps);
      onResolved(steps);
      return;
    }
    openDialog({
      kind: 'unmatched',
      step,
      timeCount: countTimes(step),
      newSteps: steps.filter(({ id }) =>
        drafts.every(draft => draft.id !== id),
      ),
      onRemove: () => askAboutUnmatched(laterSteps, steps, onResolved),
      onRename: ({ id, name }) =>
        askAboutUnmatched(
          laterSteps,
          updateById(steps, id, () => ({ id: step.id, name })),
          onResolved,
        ),
    });
  }

  function resolveSteps(onResolved: (steps: StepDraft[]) => void): void {
    const steps =
      view === 'text' ? matchStepNames(names, drafts, createId) : namedDrafts;
    const isDropped = (step: StepDraft): boolean =>
      drafts.some(({ id }) => id === step.id) &&
      steps.every(({ id }) => id !== step.id);
    askAboutUnmatched(
      (study?.steps ?? []).filter(
        step => isDropped(step) && countTimes(step) > 0,
      ),
      steps,
      onResolved,
    );
  }

  return {
    ...dialogState,
    view,
    drafts,
    text,
    stepCount: names.length,
    isDirty:
      names.join('\n') !==
      (study?.steps ?? []).map(step => step.name).join('\n'),
    error: getError(),
    addedStepId,
    switchView: nextView => {
      setAddedStepId(null);
      if (view === 'list' && nextView === 'text') {
        setText(names.join('\n'));
        setView('text');
      } else if (
        view === 'text' &&
        nextView === 'list' &&
        names.length <= LIMITS.stepCount
      ) {
        resolveSteps(() => setView('list'));
      }
    },
    setText,
    addStep: index => {
      if (drafts.length >= LIMITS.stepCount) {
        setRefusal('stepCount');
        return;
      }
      const step = { id: createId(), name: '' };
      setDrafts([...drafts.slice(0, index), step, ...drafts.slice(index)]);
      setAddedStepId(step.id);
    },
    renameStep: (stepId, name) =>
      setDrafts(current =>
        updateById(current, stepId, step => ({ ...step, name })),
      ),
    removeStep: step => {
      const timeCount = countTimes(step);
      function onRemove(): void {
        closeDialog();
        setDrafts(removeById(drafts, step.id));
      }
      if (timeCount > 0) {
        openDialog({ kind: 'remove', step, timeCount, onRemove });
      } else {
        onRemove();
      }
    },
    moveStep: (fromIndex, toIndex) => {
      setAddedStepId(null);
      setDrafts(current => moveItem(current, fromIndex, toIndex));
    },
    submitSteps: onResolved => {
      if (names.length === 0) {
        setRefusal('noStep');
      } else if (!limitError) {
        resolveSteps(onResolved);
      }
    },
  };
}
