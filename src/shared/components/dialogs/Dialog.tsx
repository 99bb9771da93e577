import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { DetailText, ThemedText } from '../display/ThemedText';

const FADE_DURATION_MS = 140;

export interface DialogProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Called for Android's back button and for a tap on the scrim. */
  onClose(): void;
}

interface BaseDialogProps extends DialogProps {
  actions: ReactNode;
  /** Ignores taps on the scrim, where one would lose typed text or decide a question. */
  isScrimInactive?: boolean;
  /** For content that is a list with its own scrolling. */
  hasOwnScrolling?: boolean;
}

function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}

/**
 * A centred dialog for the `dialog` prop of `Screen`. It is no native modal,
 * because iOS cannot present one, or a picker, while another is closing.
 */
export function Dialog({
  title,
  subtitle,
  children,
  actions,
  isScrimInactive,
  hasOwnScrolling,
  onClose,
}: BaseDialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // withTiming skips the animation if the system asks for reduced motion.
  useEffect(
    () => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })),
    [opacity],
  );
  useBackButton(onClose);

  return (
    <Animated.View
      style={[
        styles.scrim,
        fadeStyle,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => !isScrimInactive && onClose()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <View style={styles.section}>
          <ThemedText
            role="heading"
            size="title"
            weight="extraBold"
            numberOfLines={3}
          >
            {title}
          </ThemedText>
          {!!subtitle && <DetailText numberOfLines={3}>{subtitle}</DetailText>}
        </View>
        {hasOwnScrolling ? (
          <View style={[layout.shrink, layout.stack, styles.section]}>
            {children}
          </View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[layout.stack, styles.section]}
            style={styles.scrollView}
          >
            {children}
          </ScrollView>
        )}
        <View style={[layout.wrappingRow, styles.section]}>{actions}</View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  section: { paddingHorizontal: spacing.xl },
  scrollView: { flexGrow: 0 },
}));
