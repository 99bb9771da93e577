import type { ReactElement } from 'react';
import { Button } from '../../shared/components/buttons/Button';
import { EmptyState } from '../../shared/components/feedback/EmptyState';
import { Screen, ScrollContent } from '../../shared/components/layout/Screen';
import { useLocalizer } from '../../shared/i18n/LanguageContext';
import type { LoadFailure } from '../hooks/useLoadedStore';

interface FailureScreenProps {
  failure: LoadFailure | 'renderFailed';
  onRetry(): void;
}

export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title={t(`app.${failure}.title`)}
          message={t(`app.${failure}.message`)}
        >
          <Button
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
