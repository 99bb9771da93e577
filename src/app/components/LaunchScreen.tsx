import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Screen } from '../../shared/components/layout/Screen';
import { useLocalizer } from '../../shared/i18n/LanguageContext';
import { layout } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/ThemeContext';
import type { LoadFailure } from '../hooks/useLoadedStore';
import { FailureScreen } from './FailureScreen';

interface LaunchScreenProps {
  loadFailure: LoadFailure | null;
  onRetry(): void;
}

export function LaunchScreen({
  loadFailure,
  onRetry,
}: LaunchScreenProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  if (loadFailure) {
    return <FailureScreen failure={loadFailure} onRetry={onRetry} />;
  }
  return (
    <Screen>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
        style={layout.fill}
      />
    </Screen>
  );
}
