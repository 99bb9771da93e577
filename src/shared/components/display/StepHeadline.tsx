import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useContentWidth,
  useScreenMetrics,
} from '../../hooks/useScreenMetrics';
import { useLocalizer } from '../../i18n/LanguageContext';
import { joinDetails } from '../../i18n/localizer';
import { textSizes } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

/** The mean width of a character, relative to the font size. */
const CHARACTER_WIDTH = 0.56;
const NAME_SIZES = ['hero', 'display', 'heading'] as const;

interface StepHeadlineProps {
  caption: string;
  name: string;
  isPaused: boolean;
  /** Limits the name to about the height of one large line. */
  isShort?: boolean;
}

/** Shows the current step in the largest type that fits. */
export function StepHeadline({
  caption,
  name,
  isPaused,
  isShort,
}: StepHeadlineProps): ReactElement {
  const { t } = useLocalizer();
  const { isCompact } = useScreenMetrics();
  useAnnouncement(name);
  const isSingleLine = isShort || isCompact;
  const availableWidth = useContentWidth() * (isSingleLine ? 1 : 1.6);
  const size = NAME_SIZES.slice(isShort && isCompact ? 1 : 0).find(
    candidate =>
      name.length * CHARACTER_WIDTH * textSizes[candidate].fontSize <=
      availableWidth,
  );
  return (
    <>
      <ThemedText
        size="caption"
        weight="extraBold"
        color={isPaused ? 'warning' : 'accent'}
        align="center"
        numberOfLines={1}
        style={styles.caption}
      >
        {joinDetails(caption, isPaused && t('recorder.paused'))}
      </ThemedText>
      <ThemedText
        role="heading"
        allowFontScaling={false}
        size={size ?? 'title'}
        weight="extraBold"
        align="center"
        numberOfLines={isSingleLine ? 2 : 3}
      >
        {name}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
