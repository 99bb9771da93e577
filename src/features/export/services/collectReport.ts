import { getStudyIds } from '../../../domain/line/editLine';
import type { Method } from '../../../domain/statistics/methods';
import type { Study } from '../../../domain/study/types';
import type { ExportSubject } from '../../../shared/navigation/routes';
import {
  getLineAnalysis,
  getProposalAnalysis,
  isSimRunCurrent,
  selectSimRuns,
} from '../../../store/selectors/lineSelectors';
import {
  getStudyAccuracy,
  getStudyAnalysis,
} from '../../../store/selectors/studySelectors';
import type { UserData } from '../../../store/types';
import type { LineReport, Report, StudyReport } from '../types/report';

function collectStudyReport(study: Study, method: Method): StudyReport {
  return {
    kind: 'study',
    analysis: getStudyAnalysis(study, method),
    accuracy: getStudyAccuracy(study),
  };
}

function collectLineReport(
  data: UserData,
  lineId: string,
  method: Method,
): LineReport {
  const { studies } = data;
  const line = data.lines[lineId];
  const analysis = getLineAnalysis(line, studies, method);
  if (!analysis) {
    throw new Error(`Line "${lineId}" has no analysis to export.`);
  }
  const latestRun = selectSimRuns(data, lineId).at(0);
  return {
    kind: 'line',
    line,
    analysis,
    studies: getStudyIds(line).map(studyId =>
      collectStudyReport(studies[studyId], method),
    ),
    proposal: getProposalAnalysis(line, studies),
    run:
      latestRun && isSimRunCurrent(latestRun, line, studies) ? latestRun : null,
  };
}

/** Gathers the figures of a report from the selectors that the screens use. */
export function collectReport(
  data: UserData,
  subject: ExportSubject,
  method: Method,
): Report {
  return subject.kind === 'line'
    ? collectLineReport(data, subject.id, method)
    : collectStudyReport(data.studies[subject.id], method);
}
