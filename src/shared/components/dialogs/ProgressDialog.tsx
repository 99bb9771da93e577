import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLocalizer } from '../../i18n/LanguageContext';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../buttons/Button';
import { DetailText } from '../display/ThemedText';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** From 0 to 1, or null if it is unknown. */
  progress: number | null;
  /** Absent if the work cannot be cancelled. */
  onCancel?(): void;
}

export function ProgressDialog({
  title,
  progress,
  onCancel,
}: ProgressDialogProps): ReactElement {
  const styles = useStyles();
  const { t, formatPercent } = useLocalizer();
  const colors = useColors();
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <Dialog
      isScrimInactive
      title={title}
      onClose={() => onCancel?.()}
      actions={
        onCancel && (
          <Button
            isGrowing
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )
      }
    >
      {progress === null ? (
        <ActivityIndicator
          aria-label={title}
          size="large"
          color={colors.accent}
        />
      ) : (
        <>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <DetailText isFigure align="right">
            {formatPercent(percent)}
          </DetailText>
        </>
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
