import type { Task } from '../../../domain/task';
import { createFileName, writeExportFile } from '../../../platform/exportFiles';
import { runTask, scaleProgress } from '../../../platform/scheduler';
import type { Files, FontLoader } from '../../../platform/types';
import { fontFamilies } from '../../../shared/theme/tokens';
import type {
  Exporter,
  ExportFormat,
  Report,
  ReportContext,
} from '../types/report';
import { buildCsv } from './buildCsv';
import { buildPdf } from './pdf/buildPdf';
import { buildWorkbook } from './workbook/buildWorkbook';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

function getFileTitle(report: Report, { localizer }: ReportContext): string {
  if (report.kind === 'line') {
    return report.line.name;
  }
  const { name, revision } = report.analysis.study;
  return revision > 1
    ? `${name} ${localizer.t('study.revision', { revision })}`
    : name;
}

/** Metro's inline requires load the library of a format only when that format is first built. */
export function createExporter(files: Files, fontLoader: FontLoader): Exporter {
  async function createBuildTask(
    report: Report,
    format: ExportFormat,
    context: ReportContext,
  ): Promise<Task<Uint8Array>> {
    switch (format) {
      case 'pdf':
        return buildPdf(report, context, {
          regular: await fontLoader.readFontBase64(fontFamilies.regular),
          semiBold: await fontLoader.readFontBase64(fontFamilies.semiBold),
        });
      case 'xlsx':
        return buildWorkbook(report, context);
      case 'csv':
        if (report.kind !== 'study') {
          throw new Error(
            `Format "csv" requires a study report, not "${report.kind}".`,
          );
        }
        return buildCsv(report, context);
    }
  }

  return {
    exportReport: async (report, format, context, options = {}) => {
      const bytes = await runTask(
        await createBuildTask(report, format, context),
        scaleProgress(options, 0, 0.92),
      );
      const fileName = createFileName(
        getFileTitle(report, context),
        context.createdAt,
        format,
      );
      return {
        path: await writeExportFile(
          files,
          fileName,
          bytes,
          scaleProgress(options, 0.92, 1),
        ),
        mimeType: MIME_TYPES[format],
      };
    },
  };
}
