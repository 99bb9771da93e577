import type { ReactElement } from 'react';
import type { LineElement } from '../../../domain/line/elements';
import { hasInvalidElement } from '../../../domain/line/elements';
import type { Line } from '../../../domain/line/types';
import { useLocalizer } from '../../i18n/LanguageContext';
import { listLineProblems } from '../../i18n/lineTexts';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../buttons/Button';
import { Screen, ScrollContent } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EmptyState } from './EmptyState';

interface LineProblemsProps {
  title: string;
  line: Line;
  elements: LineElement[];
}

/** Replaces a screen that needs the analysis of a line that has none. */
export function LineProblems({
  title,
  line,
  elements,
}: LineProblemsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useStackNavigation();
  const hasInvalidStation = hasInvalidElement(elements);
  return (
    <Screen header={<ScreenHeader title={title} subtitle={line.name} />}>
      <ScrollContent>
        <EmptyState
          icon={hasInvalidStation ? 'alert-triangle' : 'git-commit'}
          tone={hasInvalidStation ? 'warning' : 'accent'}
          title={t(hasInvalidStation ? 'line.needsFixing' : 'line.addAStation')}
          message={listLineProblems(elements, localizer).join('\n')}
        >
          <Button
            icon="edit-2"
            label={t('line.editLine')}
            onPress={() => navigation.popTo('LineBuilder', { lineId: line.id })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
