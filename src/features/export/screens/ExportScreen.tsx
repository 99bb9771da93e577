import type { ReactElement } from 'react';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { Button } from '../../../shared/components/buttons/Button';
import { ProgressDialog } from '../../../shared/components/dialogs/ProgressDialog';
import type { IconName } from '../../../shared/components/display/Icon';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { LineProblems } from '../../../shared/components/feedback/LineProblems';
import { DisplayOptionFields } from '../../../shared/components/inputs/DisplayOptionFields';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { Card, RowGroup } from '../../../shared/components/layout/Card';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type {
  RouteParams,
  RouteProps,
} from '../../../shared/navigation/routes';
import { useAnalyzedLine, useStudy } from '../../../store/hooks';
import { EXPORT_FORMATS, type ExportFormat } from '../types/report';
import { useExportViewModel } from '../viewmodels/useExportViewModel';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'file-text',
  xlsx: 'table',
  csv: 'list',
};

interface ExportProps {
  params: RouteParams['Export'];
}

function ExportForm({
  params,
  subjectName,
}: ExportProps & { subjectName: string }): ReactElement {
  const { t } = useLocalizer();
  const viewModel = useExportViewModel(params);
  const { kind } = params.subject;
  return (
    <Screen
      header={<ScreenHeader title={t('export.title')} subtitle={subjectName} />}
      footer={
        <ActionBar error={viewModel.hasFailed ? t('export.writeFailed') : null}>
          <Button
            isGrowing
            icon="share"
            label={t('export.share')}
            onPress={viewModel.startExport}
          />
        </ActionBar>
      }
      dialog={
        viewModel.progress !== null && (
          <ProgressDialog
            title={t('export.creating')}
            progress={viewModel.progress}
            onCancel={viewModel.cancelExport}
          />
        )
      }
    >
      <ScrollContent>
        <SectionHeading icon="file" title={t('export.typeSection')} />
        <RowGroup>
          {EXPORT_FORMATS[kind].map(format => (
            <ActionRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={t(`export.formats.${format}`)}
              subtitle={t(
                format === 'csv'
                  ? 'export.descriptions.csv'
                  : `export.descriptions.${kind}.${format}`,
              )}
              isSelected={format === viewModel.format}
              onPress={() => viewModel.setFormat(format)}
            />
          ))}
        </RowGroup>
        <SectionHeading icon="sliders" title={t('export.optionsSection')} />
        <Card>
          <DisplayOptionFields
            options={viewModel.options}
            onChange={viewModel.setOptions}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function LineExport({ params }: ExportProps): ReactElement {
  const { t } = useLocalizer();
  const { line, elements, analysis } = useAnalyzedLine(
    params.subject.id,
    params.options.method,
  );
  return analysis ? (
    <ExportForm params={params} subjectName={line.name} />
  ) : (
    <LineProblems title={t('export.title')} line={line} elements={elements} />
  );
}

function StudyExport({ params }: ExportProps): ReactElement {
  return (
    <ExportForm
      params={params}
      subjectName={useStudy(params.subject.id).name}
    />
  );
}

export function ExportScreen({
  route: { params },
}: RouteProps<'Export'>): ReactElement {
  return params.subject.kind === 'line' ? (
    <LineExport params={params} />
  ) : (
    <StudyExport params={params} />
  );
}
