import type { ReactElement } from 'react';
import {
  AddButton,
  AddButtonSpacer,
} from '../../../shared/components/buttons/AddButton';
import { Button } from '../../../shared/components/buttons/Button';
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
import { LineCard } from '../components/LineCard';
import { LineNameDialog } from '../components/LineNameDialog';
import { useLinesViewModel } from '../viewmodels/useLinesViewModel';

export function LinesScreen(): ReactElement {
  const { t } = useLocalizer();
  const viewModel = useLinesViewModel();
  const { lines, options, dialog, openDialog } = viewModel;
  return (
    <Screen
      header={
        <GradientHeader
          kind="root"
          title={t('lines.title')}
          subtitle={t('lines.tagline')}
        />
      }
      footer={<BottomBar activeRoute="Lines" />}
      dialog={
        dialog && (
          <LineNameDialog
            title={t('lines.newLine')}
            name=""
            onSave={viewModel.createLine}
            onClose={viewModel.closeDialog}
          />
        )
      }
    >
      {lines.length > 0 ? (
        <>
          <ItemList
            data={lines}
            keyExtractor={line => line.id}
            contentContainerStyle={layout.content}
            renderItem={({ item: line }) => (
              <LineCard
                line={line}
                elements={viewModel.getElements(line)}
                analysis={viewModel.getAnalysis(line)}
                options={options}
                onPress={() => viewModel.openLine(line)}
              />
            )}
            ListFooterComponent={AddButtonSpacer}
          />
          <AddButton
            label={t('lines.newLine')}
            onPress={() => openDialog('newLine')}
          />
        </>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="git-commit"
            title={t('lines.emptyTitle')}
            message={t('lines.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('lines.newLine')}
              onPress={() => openDialog('newLine')}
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
