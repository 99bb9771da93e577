import type { ReactElement } from 'react';
import { getLatestRevision } from '../../../domain/study/revisions';
import type { Study } from '../../../domain/study/types';
import {
  AddButton,
  AddButtonSpacer,
} from '../../../shared/components/buttons/AddButton';
import { Button } from '../../../shared/components/buttons/Button';
import { FigureGrid } from '../../../shared/components/display/FigureGrid';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { ItemList } from '../../../shared/components/layout/ItemList';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { GradientHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import {
  getStudyAccuracy,
  getStudyAnalysis,
} from '../../../store/selectors/studySelectors';
import { StudiesDialog } from '../components/StudiesDialog';
import { StudyCard } from '../components/StudyCard';
import { StudyFilters } from '../components/StudyFilters';
import { useStudiesViewModel } from '../viewmodels/useStudiesViewModel';

export function StudiesScreen(): ReactElement {
  const { t } = useLocalizer();
  const viewModel = useStudiesViewModel();
  const { hasStudies, options, dialog } = viewModel;

  function renderCard(revisions: Study[]): ReactElement {
    const study = getLatestRevision(revisions);
    return (
      <StudyCard
        revisions={revisions}
        analysis={getStudyAnalysis(study, options.method)}
        accuracy={getStudyAccuracy(study)}
        measuredDay={viewModel.describeMeasuredDay(study)}
        unit={options.unit}
        onOpen={viewModel.openStudy}
        onOpenDialog={viewModel.openDialog}
      />
    );
  }

  return (
    <Screen
      header={
        <GradientHeader
          kind="root"
          title={t('studies.title')}
          subtitle={hasStudies ? undefined : t('studies.tagline')}
          figures={
            hasStudies && (
              <FigureGrid size="heading" figures={viewModel.figures} />
            )
          }
        />
      }
      footer={<BottomBar activeRoute="Studies" />}
      dialog={
        dialog && <StudiesDialog request={dialog} viewModel={viewModel} />
      }
    >
      {hasStudies ? (
        <>
          <ItemList
            data={viewModel.visibleGroups}
            keyExtractor={([study]) => study.id}
            renderItem={({ item }) => renderCard(item)}
            contentContainerStyle={layout.content}
            ListHeaderComponent={
              <StudyFilters
                query={viewModel.query}
                modeFilter={viewModel.modeFilter}
                onChangeQuery={viewModel.setQuery}
                onChangeMode={viewModel.setModeFilter}
              />
            }
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('studies.noMatchTitle')}
                message={t('studies.noMatchMessage')}
              >
                <Button
                  variant="link"
                  label={t('studies.showAll')}
                  onPress={viewModel.clearFilters}
                />
              </EmptyState>
            }
            ListFooterComponent={AddButtonSpacer}
          />
          <AddButton
            label={t('studies.newStudy')}
            onPress={viewModel.createStudy}
          />
        </>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="clock"
            title={t('studies.emptyTitle')}
            message={t('studies.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('studies.newStudy')}
              onPress={viewModel.createStudy}
            />
            <Button
              variant="link"
              label={t('settings.loadSample')}
              onPress={viewModel.loadSample}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
