import { runInSequence, runSubtask, type Task } from '../../../../domain/task';
import { joinDetails } from '../../../../shared/i18n/localizer';
import type {
  LineReport,
  Report,
  ReportContext,
  StudyReport,
} from '../../types/report';
import {
  APP_NAME,
  drawContentsEntry,
  drawCover,
  reserveContents,
} from './drawFrontMatter';
import { drawLineChapter } from './drawLineChapter';
import { drawProposalChapter } from './drawProposalChapter';
import { drawSimulationChapter } from './drawSimulationChapter';
import { drawStudyChapter } from './drawStudyChapter';
import { CONTENT_WIDTH, PAGE, PageFlow, TEXT_STYLES } from './PageFlow';
import { PdfCanvas, type PdfWeight } from './PdfCanvas';

const STUDY_TOPICS = ['cycleTime', 'standardTime', 'accuracy'] as const;
const LINE_TOPICS = [...STUDY_TOPICS, 'line', 'simulation'] as const;

interface Chapter {
  title: string;
  /** Draws nothing until it is run. */
  task: Task<void>;
}

function* drawMethodNotes(
  flow: PageFlow,
  topics: readonly (typeof LINE_TOPICS)[number][],
): Task<void> {
  const { t } = flow.context.localizer;
  for (const [index, topic] of topics.entries()) {
    flow.addHeading(t(`report.notes.${topic}.title`));
    flow.addParagraph(t(`report.notes.${topic}.text`));
    yield index / topics.length;
  }
}

function listChapters(flow: PageFlow, report: LineReport): Chapter[] {
  const { t } = flow.context.localizer;
  const { proposal, run } = report;
  return [
    { title: t('line.analysis'), task: drawLineChapter(flow, report) },
    ...(proposal
      ? [
          {
            title: t('report.proposal'),
            task: drawProposalChapter(flow, proposal),
          },
        ]
      : []),
    ...(run
      ? [
          {
            title: t('simulation.title'),
            task: drawSimulationChapter(flow, run),
          },
        ]
      : []),
    ...report.studies.map(study => ({
      title: `${t('report.study')}: ${study.analysis.study.name}`,
      task: drawStudyChapter(flow, study),
    })),
    {
      title: t('report.methodNotes'),
      task: drawMethodNotes(flow, LINE_TOPICS),
    },
  ];
}

function* drawLineReport(flow: PageFlow, report: LineReport): Task<void> {
  const chapters = listChapters(flow, report);
  drawCover(flow, report);
  const entries = reserveContents(
    flow,
    chapters.map(chapter => chapter.title),
  );

  function* drawChapter({ title, task }: Chapter, index: number): Task<void> {
    flow.startPage();
    drawContentsEntry(flow, entries[index]);
    flow.addParagraph(`${index + 1}  ${title}`, TEXT_STYLES.chapter);
    yield* task;
  }

  yield* runInSequence(chapters.map(drawChapter));
}

function* drawStudyReport(flow: PageFlow, report: StudyReport): Task<void> {
  flow.addParagraph(report.analysis.study.name, TEXT_STYLES.chapter);
  yield* runSubtask(drawStudyChapter(flow, report), 0, 0.95);
  yield* runSubtask(drawMethodNotes(flow, STUDY_TOPICS), 0.95, 1);
}

function* drawRunningTexts(
  flow: PageFlow,
  title: string,
  firstPageNumber: number,
): Task<void> {
  const {
    canvas,
    context: { localizer, createdAt },
  } = flow;
  const { note } = TEXT_STYLES;
  const pageCount = flow.getPageNumber();
  const [shortTitle] = canvas.wrapText(title, CONTENT_WIDTH - 70, note, 1);
  const date = localizer.formatDate(createdAt);
  for (
    let pageNumber = firstPageNumber;
    pageNumber <= pageCount;
    pageNumber += 1
  ) {
    canvas.document.setPage(pageNumber);
    canvas.drawText(shortTitle, PAGE.left, 42, note);
    canvas.drawText(date, PAGE.right, 42, { ...note, align: 'right' });
    canvas.drawRule(PAGE.left, 53, CONTENT_WIDTH);
    canvas.drawText(APP_NAME, PAGE.left, 808, note);
    canvas.drawText(
      localizer.t('report.pageNumber', {
        number: pageNumber,
        total: pageCount,
      }),
      PAGE.right,
      808,
      { ...note, align: 'right' },
    );
    yield pageNumber / pageCount;
  }
}

/** `fonts` holds the TrueType file of each weight in base64. */
export function* buildPdf(
  report: Report,
  context: ReportContext,
  fonts: Record<PdfWeight, string>,
): Task<Uint8Array> {
  const { t, language } = context.localizer;
  const canvas = new PdfCanvas();
  const flow = new PageFlow(canvas, context);
  canvas.addFont('regular', fonts.regular);
  yield 0.05;
  canvas.addFont('semiBold', fonts.semiBold);
  yield 0.1;

  const isLine = report.kind === 'line';
  const title = isLine
    ? joinDetails(t('report.lineReport'), report.line.name)
    : joinDetails(t('report.studyReport'), report.analysis.study.name);
  yield* runSubtask(
    isLine ? drawLineReport(flow, report) : drawStudyReport(flow, report),
    0.1,
    0.85,
  );
  yield* runSubtask(drawRunningTexts(flow, title, isLine ? 2 : 1), 0.85, 0.9);
  canvas.document
    .setProperties({ title, creator: APP_NAME })
    .setLanguage(language);
  return new Uint8Array(canvas.document.output('arraybuffer'));
}
