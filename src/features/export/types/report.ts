import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { Line } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import type { SimRun } from '../../../domain/simulation/types';
import type { Accuracy } from '../../../domain/statistics/accuracy';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import type { TaskOptions } from '../../../platform/scheduler';
import type { Localizer } from '../../../shared/i18n/localizer';
import type { ProposalAnalysis } from '../../../store/selectors/lineSelectors';

export interface StudyReport {
  kind: 'study';
  analysis: StudyAnalysis;
  accuracy: Accuracy | null;
}

export interface LineReport {
  kind: 'line';
  line: Line;
  analysis: LineAnalysis;
  studies: StudyReport[];
  proposal: ProposalAnalysis | null;
  /** The latest run, if the line has not changed since. */
  run: SimRun | null;
}

export type Report = StudyReport | LineReport;

export interface ReportContext extends DisplayOptions {
  localizer: Localizer;
  createdAt: string;
}

export type ExportFormat = 'pdf' | 'xlsx' | 'csv';

export const EXPORT_FORMATS: Record<Report['kind'], ExportFormat[]> = {
  line: ['pdf', 'xlsx'],
  study: ['pdf', 'xlsx', 'csv'],
};

export interface Exporter {
  /** Writes the report to a file for the share sheet. A failure leaves no file. */
  exportReport(
    report: Report,
    format: ExportFormat,
    context: ReportContext,
    options?: TaskOptions,
  ): Promise<{ path: string; mimeType: string }>;
}
