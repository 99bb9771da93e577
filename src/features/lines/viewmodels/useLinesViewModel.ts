import type { LineElement } from '../../../domain/line/elements';
import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { Line } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useAppDispatch,
  useScreenSelector,
  useSettings,
} from '../../../store/hooks';
import {
  getLineAnalysis,
  getLineElements,
  selectLines,
} from '../../../store/selectors/lineSelectors';
import { selectStudies } from '../../../store/selectors/studySelectors';
import { addSampleLine } from '../../../store/thunks/dataThunks';
import { addLine } from '../../../store/thunks/lineThunks';

interface LinesViewModel extends DialogState<'newLine'> {
  lines: Line[];
  options: DisplayOptions;
  getElements(line: Line): LineElement[];
  getAnalysis(line: Line): LineAnalysis | null;
  createLine(name: string): void;
  openLine(line: Line): void;
  loadSample(): void;
}

export function useLinesViewModel(): LinesViewModel {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const options = useSettings();
  const studies = useScreenSelector(selectStudies);

  function openLine(line: Line): void {
    navigation.navigate('LineBuilder', { lineId: line.id });
  }

  return {
    ...useDialog<'newLine'>(),
    lines: useScreenSelector(selectLines),
    options,
    getElements: line => getLineElements(line, studies, options.method),
    getAnalysis: line => getLineAnalysis(line, studies, options.method),
    createLine: name => openLine(dispatch(addLine(name))),
    openLine,
    loadSample: () =>
      dispatch(addSampleLine(t('sample', { returnObjects: true }))),
  };
}
