import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { undoBoundary } from '../../../domain/recording/commands';
import { TimingButton } from '../../../shared/components/buttons/TimingButton';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { spacing } from '../../../shared/theme/tokens';
import { useCanUndo } from '../viewmodels/useCanUndo';
import type { RecorderViewModel } from '../viewmodels/useRecorderViewModel';

/** Undo, followed by the mode's own buttons. */
export function ControlRow({
  viewModel,
  children,
}: {
  viewModel: RecorderViewModel;
  children: ReactNode;
}): ReactElement {
  const { t } = useLocalizer();
  const canUndo = useCanUndo(viewModel.recording);
  return (
    <View style={styles.row}>
      <TimingButton
        variant="stacked"
        icon="rotate-ccw"
        label={t('common.undo')}
        isDisabled={!canUndo}
        onTouchDown={timestampMs =>
          viewModel.runCommand(undoBoundary, timestampMs)
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
