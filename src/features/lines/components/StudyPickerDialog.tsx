import type { ReactElement } from 'react';
import { countCompleteCycles } from '../../../domain/study/study';
import type { Study } from '../../../domain/study/types';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { ListDialog } from '../../../shared/components/dialogs/ListDialog';
import { MODE_ICONS } from '../../../shared/components/display/Icon';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { describeStudy } from '../../../shared/i18n/studyTexts';
import { useStudyPickerViewModel } from '../viewmodels/useStudyPickerViewModel';

interface StudyPickerDialogProps {
  onSelect(study: Study): void;
  onClose(): void;
}

export function StudyPickerDialog({
  onSelect,
  onClose,
}: StudyPickerDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { studies, query, setQuery } = useStudyPickerViewModel();

  function renderStudy(study: Study): ReactElement {
    const isMeasured = countCompleteCycles(study) > 0;
    return (
      <ActionRow
        icon={MODE_ICONS[study.mode]}
        title={study.name}
        subtitle={
          isMeasured
            ? describeStudy(study, localizer)
            : t('lines.noCompleteCycle')
        }
        isDisabled={!isMeasured}
        onPress={() => {
          onClose();
          onSelect(study);
        }}
      />
    );
  }

  return (
    <ListDialog
      title={t('lines.chooseStudy')}
      items={studies}
      getKey={study => study.id}
      renderRow={renderStudy}
      onClose={onClose}
    >
      <SearchField query={query} onChange={setQuery} />
      {studies.length === 0 && (
        <DetailText align="center">
          {t(query === '' ? 'lines.noStudies' : 'studies.noMatchTitle')}
        </DetailText>
      )}
    </ListDialog>
  );
}
