import type { ReactElement } from 'react';
import { MS_PER_SECOND } from '../../../domain/time/units';
import { Button } from '../../../shared/components/buttons/Button';
import { Dialog } from '../../../shared/components/dialogs/Dialog';
import { ThemedText } from '../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';

interface BackgroundTimeDialogProps {
  backgroundDurationMs: number;
  onKeep(): void;
  onDiscard(): void;
}

export function BackgroundTimeDialog({
  backgroundDurationMs,
  onKeep,
  onDiscard,
}: BackgroundTimeDialogProps): ReactElement {
  const { t, formatPeriod } = useLocalizer();
  const wholeSeconds = Math.max(
    1,
    Math.round(backgroundDurationMs / MS_PER_SECOND),
  );
  return (
    <Dialog
      isScrimInactive
      title={t('recorder.backgroundTimeTitle', {
        duration: formatPeriod(wholeSeconds * MS_PER_SECOND),
      })}
      onClose={onKeep}
      actions={
        <>
          <Button
            isGrowing
            variant="secondary"
            label={t('recorder.startNewCycle')}
            onPress={onDiscard}
          />
          <Button isGrowing label={t('recorder.keepTiming')} onPress={onKeep} />
        </>
      }
    >
      <ThemedText color="textSecondary">
        {t('recorder.backgroundTimeMessage')}
      </ThemedText>
    </Dialog>
  );
}
