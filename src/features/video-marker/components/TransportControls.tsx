import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MS_PER_SECOND } from '../../../domain/time/units';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import type { IconName } from '../../../shared/components/display/Icon';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { useInterval } from '../../../shared/hooks/useInterval';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import { TOUCH_TARGET_SIZE } from '../../../shared/theme/tokens';
import { PLAYBACK_RATES, type Playback } from '../viewmodels/usePlayback';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
function RepeatButton({
  icon,
  label,
  onStep,
}: {
  icon: IconName;
  label: string;
  onStep(): void;
}): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  useInterval(onStep, REPEAT_INTERVAL_MS, isHeld);
  return (
    <IconButton
      icon={icon}
      label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    />
  );
}

export function TransportControls({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { isPlaying, stepFrames, stepTime } = playback;
  return (
    <>
      <View style={layout.row}>
        <Button
          variant="secondary"
          label="−1 s"
          accessibilityHint={t('video.secondBack')}
          onPress={() => stepTime(-MS_PER_SECOND)}
          style={styles.button}
        />
        <RepeatButton
          icon="chevron-left"
          label={t('video.previousFrame')}
          onStep={() => stepFrames(-1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'video.pause' : 'video.play')}
          onPress={playback.togglePlaying}
          style={styles.button}
        />
        <RepeatButton
          icon="chevron-right"
          label={t('video.nextFrame')}
          onStep={() => stepFrames(1)}
        />
        <Button
          variant="secondary"
          label="+1 s"
          accessibilityHint={t('video.secondForward')}
          onPress={() => stepTime(MS_PER_SECOND)}
          style={styles.button}
        />
      </View>
      <SegmentedControl
        isLabelHidden
        label={t('video.speed')}
        values={PLAYBACK_RATES}
        selectedValue={playback.rate}
        getLabel={rate => `${formatNumber(rate)}×`}
        onSelect={playback.setRate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 0 },
});
