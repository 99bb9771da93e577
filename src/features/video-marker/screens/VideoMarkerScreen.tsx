import type { ReactElement } from 'react';
import { getCycleNumber } from '../../../domain/recording/openCycle';
import { Button } from '../../../shared/components/buttons/Button';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { RouteProps } from '../../../shared/navigation/routes';
import { MarkControls } from '../components/MarkControls';
import { VideoWorkspace } from '../components/VideoWorkspace';
import { calculateFrameRate } from '../services/frames';
import { useVideoMarkerViewModel } from '../viewmodels/useVideoMarkerViewModel';

export function VideoMarkerScreen({
  route,
}: RouteProps<'VideoMarker'>): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const viewModel = useVideoMarkerViewModel(route.params.studyId);
  const { timing, source, playback } = viewModel;
  const frameRate = calculateFrameRate(source.frameTimesMs);
  return (
    <Screen
      header={
        <ScreenHeader
          title={timing.study.name}
          subtitle={joinDetails(
            t('study.cycleNumber', { number: getCycleNumber(timing) }),
            frameRate !== null &&
              `${formatNumber(Number(frameRate.toFixed(2)))} fps`,
          )}
          action={
            <Button
              variant="secondary"
              label={t('common.done')}
              onPress={viewModel.showResults}
            />
          }
        />
      }
    >
      <VideoWorkspace study={timing.study} source={source} playback={playback}>
        <MarkControls viewModel={viewModel} />
      </VideoWorkspace>
    </Screen>
  );
}
