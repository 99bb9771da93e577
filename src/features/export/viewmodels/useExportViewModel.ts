import { useState } from 'react';
import type { DisplayOptions } from '../../../domain/settings';
import { getIsoTimestamp } from '../../../platform/clock';
import { usePlatform } from '../../../platform/PlatformContext';
import type { TaskOptions } from '../../../platform/scheduler';
import { useProgressJob } from '../../../shared/hooks/useProgressJob';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { RouteParams } from '../../../shared/navigation/routes';
import { useAppStore } from '../../../store/hooks';
import { collectReport } from '../services/collectReport';
import { createExporter } from '../services/createExporter';
import type { ExportFormat } from '../types/report';

interface ExportViewModel {
  format: ExportFormat;
  options: DisplayOptions;
  progress: number | null;
  hasFailed: boolean;
  setFormat(format: ExportFormat): void;
  setOptions(options: DisplayOptions): void;
  startExport(): void;
  cancelExport(): void;
}

export function useExportViewModel({
  subject,
  options: initialOptions,
}: RouteParams['Export']): ExportViewModel {
  const localizer = useLocalizer();
  const { clock, files, fontLoader, shareSheet } = usePlatform();
  const appStore = useAppStore();
  const { progress, startJob, cancelJob } = useProgressJob();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [options, setOptions] = useState(initialOptions);
  const [hasFailed, setHasFailed] = useState(false);

  async function exportAndShare(taskOptions: TaskOptions): Promise<void> {
    setHasFailed(false);
    const report = collectReport(appStore.getState(), subject, options.method);
    const context = {
      ...options,
      localizer,
      createdAt: getIsoTimestamp(clock),
    };
    const { path, mimeType } = await createExporter(
      files,
      fontLoader,
    ).exportReport(report, format, context, taskOptions);
    await shareSheet.shareFile(path, mimeType);
  }

  return {
    format,
    options,
    progress,
    hasFailed,
    setFormat,
    setOptions,
    startExport: () => startJob(exportAndShare, () => setHasFailed(true)),
    cancelExport: cancelJob,
  };
}
