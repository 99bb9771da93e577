import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StationKind } from '../../../../domain/line/types';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { MODE_ICONS } from '../../../../shared/components/display/Icon';
import { Notice } from '../../../../shared/components/feedback/Notice';
import { RowGroup } from '../../../../shared/components/layout/Card';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import {
  describeStudy,
  explainProcessTime,
} from '../../../../shared/i18n/studyTexts';
import { layout } from '../../../../shared/theme/layout';
import type { StationEditorViewModel } from '../../viewmodels/useStationEditorViewModel';

function StudyChoice({
  viewModel: { studyAnalysis, unit, openDialog },
}: {
  viewModel: StationEditorViewModel;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const study = studyAnalysis?.study;
  const explanation =
    studyAnalysis && explainProcessTime(studyAnalysis, unit, localizer);
  return (
    <>
      <RowGroup>
        <ActionRow
          icon={study ? MODE_ICONS[study.mode] : 'help-circle'}
          tone={study ? 'accent' : 'warning'}
          title={study?.name ?? t('lines.chooseStudy')}
          subtitle={
            study
              ? describeStudy(study, localizer)
              : t('lines.invalidReasons.studyDeleted')
          }
          onPress={() => openDialog({ kind: 'study' })}
        />
      </RowGroup>
      {!!explanation && <Notice message={explanation} />}
    </>
  );
}

export function StationKindFields({
  kind,
  viewModel,
}: {
  kind: StationKind;
  viewModel: StationEditorViewModel;
}): ReactElement {
  const { t } = useLocalizer();
  const { form, unit } = viewModel;
  switch (kind) {
    case 'study':
      return <StudyChoice viewModel={viewModel} />;
    case 'machine':
      return (
        <ControlledField
          form={form}
          name="fixedCycleMs"
          label={t('lines.machineCycleTime')}
          hint={t('lines.machineCycleHint')}
          timeUnit={unit}
        />
      );
    case 'buffer':
      return (
        <>
          <ControlledField
            form={form}
            name="capacity"
            label={t('line.capacity')}
            suffix={t('line.parts')}
            inputMode="numeric"
          />
          <View style={layout.fieldRow}>
            <ControlledField
              form={form}
              name="handlingInMs"
              flex={1}
              label={t('line.handlingIn')}
              timeUnit={unit}
              selectTextOnFocus
            />
            <ControlledField
              form={form}
              name="handlingOutMs"
              flex={1}
              label={t('line.handlingOut')}
              timeUnit={unit}
              selectTextOnFocus
            />
          </View>
        </>
      );
    case 'conveyor':
      return (
        <>
          <ControlledField
            form={form}
            name="places"
            label={t('line.places')}
            hint={t('lines.placesHint')}
            inputMode="numeric"
          />
          <ControlledField
            form={form}
            name="transportMs"
            label={t('line.transportTime')}
            timeUnit={unit}
          />
        </>
      );
  }
}
