import type { ReactElement } from 'react';
import { usesAnyStudy } from '../../../domain/line/editLine';
import type { Line } from '../../../domain/line/types';
import { useLocalizer } from '../../i18n/LanguageContext';
import { listNames } from '../../i18n/studyTexts';
import { Notice } from '../feedback/Notice';
import { ConfirmDialog } from './ConfirmDialog';
import type { DialogProps } from './Dialog';

interface DeleteStudyDialogProps extends DialogProps {
  /** One revision, or all revisions of a study. */
  studyIds: string[];
  lines: Line[];
  onDelete(studyIds: string[]): void;
}

export function DeleteStudyDialog({
  studyIds,
  lines,
  onDelete,
  ...dialogProps
}: DeleteStudyDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const lineNames = lines
    .filter(line => usesAnyStudy(line, studyIds))
    .map(line => line.name);
  return (
    <ConfirmDialog
      {...dialogProps}
      message={t('study.deleteMessage', { count: studyIds.length })}
      confirmLabel={t('common.delete')}
      onConfirm={() => onDelete(studyIds)}
    >
      {lineNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('study.usedInLines', {
            names: listNames(lineNames, localizer),
          })}
        />
      )}
    </ConfirmDialog>
  );
}
