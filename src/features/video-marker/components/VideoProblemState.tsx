import type { ReactElement } from 'react';
import { Button } from '../../../shared/components/buttons/Button';
import type { IconName } from '../../../shared/components/display/Icon';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { ScrollContent } from '../../../shared/components/layout/Screen';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { VideoProblem, VideoSource } from '../viewmodels/useVideoSource';

const PROBLEM_ICONS: Record<VideoProblem, IconName> = {
  noVideo: 'film',
  denied: 'lock',
  copyFailed: 'hard-drive',
  missing: 'search',
  unplayable: 'video-off',
  tooShort: 'scissors',
};

export function VideoProblemState({
  problem,
  source,
}: {
  problem: VideoProblem;
  source: VideoSource;
}): ReactElement {
  const { t } = useLocalizer();
  return (
    <ScrollContent>
      <EmptyState
        icon={PROBLEM_ICONS[problem]}
        tone={problem === 'noVideo' ? 'accent' : 'warning'}
        title={t(`video.${problem}.title`)}
        message={t(`video.${problem}.message`)}
      >
        {problem === 'denied' && (
          <Button
            icon="settings"
            label={t('video.openSettings')}
            onPress={source.openSystemSettings}
          />
        )}
        <Button
          variant={problem === 'denied' ? 'link' : 'primary'}
          icon="film"
          label={t('video.choose')}
          onPress={source.chooseVideo}
        />
      </EmptyState>
    </ScrollContent>
  );
}
