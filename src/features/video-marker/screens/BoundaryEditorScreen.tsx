import type { ReactElement } from 'react';
import { Button } from '../../../shared/components/buttons/Button';
import { ValueList } from '../../../shared/components/display/ValueList';
import { InlineError } from '../../../shared/components/feedback/InlineError';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { Card } from '../../../shared/components/layout/Card';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { RouteProps } from '../../../shared/navigation/routes';
import { VideoWorkspace } from '../components/VideoWorkspace';
import {
  EDGES,
  useBoundaryEditorViewModel,
} from '../viewmodels/useBoundaryEditorViewModel';

export function BoundaryEditorScreen({
  route,
}: RouteProps<'BoundaryEditor'>): ReactElement {
  const { t } = useLocalizer();
  const viewModel = useBoundaryEditorViewModel(
    route.params.studyId,
    route.params.timeId,
  );
  const { study, source, playback, isMoved, isValid } = viewModel;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('video.moveTitle')}
          subtitle={viewModel.subtitle}
        />
      }
    >
      <VideoWorkspace study={study} source={source} playback={playback}>
        <Card>
          <SegmentedControl
            isLabelHidden
            label={t('video.moveTitle')}
            values={EDGES}
            selectedValue={viewModel.edge}
            getLabel={edge => t(`video.edges.${edge}`)}
            onSelect={viewModel.selectEdge}
          />
          {isMoved && !isValid ? (
            <InlineError message={t('video.moveInvalid')} />
          ) : (
            <ValueList rows={viewModel.previewRows} maxLineCount={1} />
          )}
        </Card>
        <Button
          icon="flag"
          label={t('video.moveHere')}
          isDisabled={!isMoved || !isValid}
          onPress={viewModel.saveBoundary}
        />
      </VideoWorkspace>
    </Screen>
  );
}
