import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LineElement } from '../../../domain/line/elements';
import { Button } from '../../../shared/components/buttons/Button';
import { DragHandle } from '../../../shared/components/buttons/DragHandle';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { Notice } from '../../../shared/components/feedback/Notice';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { DraggableList } from '../../../shared/components/layout/DraggableList';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { describeStationCount } from '../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { RouteProps } from '../../../shared/navigation/routes';
import { layout } from '../../../shared/theme/layout';
import { BuilderDialog } from '../components/builder/BuilderDialog';
import { StationRow } from '../components/builder/StationRow';
import { useLineBuilderViewModel } from '../viewmodels/useLineBuilderViewModel';

export function LineBuilderScreen({
  route,
}: RouteProps<'LineBuilder'>): ReactElement {
  const localizer = useLocalizer();
  const { t, describeLimit, formatFixed } = localizer;
  const viewModel = useLineBuilderViewModel(route.params.lineId);
  const { line, elements, analysis, options, dialog, openDialog } = viewModel;
  const addProps = {
    icon: 'plus',
    label: t('lines.addStation'),
    onPress: () => openDialog({ kind: 'stationKind' }),
  } as const;

  function renderStation(element: LineElement): ReactElement {
    const { station } = element;
    const newerRevision = viewModel.getNewerRevision(element);
    return (
      <StationRow
        element={element}
        isBottleneck={analysis?.bottlenecks.includes(station) ?? false}
        unit={options.unit}
        dragHandle={
          <DragHandle
            itemName={station.name}
            onPress={() =>
              openDialog({ kind: 'reorder', stationId: station.id })
            }
          />
        }
        offer={
          newerRevision && (
            <Button
              variant="link"
              icon="refresh-cw"
              label={t('lines.useRevision', {
                revision: newerRevision.revision,
              })}
              onPress={() => viewModel.assignStudy(station, newerRevision)}
            />
          )
        }
        onPress={() => viewModel.editStation(station)}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={line.name}
          subtitle={joinDetails(
            describeStationCount(line, localizer),
            analysis &&
              `${formatFixed(analysis.outputPerHour, 1)} ${t('line.partsPerHour')}`,
          )}
          action={
            <IconButton
              icon="more-horizontal"
              label={t('common.moreActions')}
              onPress={() => openDialog({ kind: 'menu' })}
            />
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            isGrowing
            variant="secondary"
            icon="play"
            label={t('lines.simulate')}
            onPress={viewModel.showSimulation}
          />
          <Button
            isGrowing
            variant={elements.length > 0 ? 'primary' : 'secondary'}
            icon="bar-chart-2"
            label={t('lines.analysis')}
            onPress={viewModel.showAnalysis}
          />
        </ActionBar>
      }
      dialog={
        dialog && <BuilderDialog request={dialog} viewModel={viewModel} />
      }
    >
      {elements.length > 0 ? (
        <DraggableList
          data={elements}
          keyExtractor={element => element.station.id}
          renderItem={({ item }) => renderStation(item)}
          onReorder={({ from, to }) => viewModel.reorderStation(from, to)}
          ListFooterComponent={
            <View style={layout.stack}>
              {viewModel.canAddStation ? (
                <Button variant="dashed" {...addProps} />
              ) : (
                <Notice
                  tone="warning"
                  message={describeLimit('stationCount')}
                />
              )}
              <DetailText size="caption" align="center">
                {t('lines.builderHint', {
                  method: t(`study.methods.${options.method}`),
                })}
              </DetailText>
            </View>
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="git-commit"
            title={t('line.addAStation')}
            message={t('lines.noStationsMessage')}
          >
            <Button {...addProps} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
