import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../../i18n/LanguageContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createHeaderColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import {
  createThemedStyles,
  ThemeContext,
  useColors,
} from '../../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { IconButton } from '../buttons/IconButton';
import { GradientFill } from '../display/GradientFill';
import { DetailText, ThemedText } from '../display/ThemedText';
import { Card } from './Card';

const MAX_SHORT_TITLE_LENGTH = 22;

interface TitleRowProps {
  title: string;
  subtitle?: string;
  /** `root` has a large title, and only `pushed` has a back button. */
  kind?: 'pushed' | 'root' | 'recording';
  action?: ReactNode;
}

function TitleRow({
  title,
  subtitle,
  kind = 'pushed',
  action,
}: TitleRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { isDark } = useColors();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  const titleSize = title.length > MAX_SHORT_TITLE_LENGTH ? 'body' : 'title';
  return (
    <View style={styles.titleRow}>
      {isFocused && isUnderStatusBar && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {kind === 'pushed' && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={layout.fill}>
        <ThemedText
          role="heading"
          size={kind === 'root' ? 'display' : titleSize}
          weight="extraBold"
          numberOfLines={2}
        >
          {title}
        </ThemedText>
        {!!subtitle && <DetailText numberOfLines={1}>{subtitle}</DetailText>}
      </View>
      {action}
    </View>
  );
}

export function ScreenHeader({
  isSeparated = true,
  ...titleProps
}: TitleRowProps & { isSeparated?: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        isSeparated && styles.separated,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <TitleRow {...titleProps} />
    </View>
  );
}

/** A header on the gradient. `figures` is the content of its card. */
export function GradientHeader({
  figures,
  ...titleProps
}: TitleRowProps & { figures?: ReactNode }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerColors = useMemo(() => createHeaderColors(colors), [colors]);
  return (
    <View
      style={[styles.gradientHeader, { paddingTop: insets.top + spacing.sm }]}
    >
      <GradientFill colors={colors.headerGradient} />
      <ThemeContext value={headerColors}>
        <TitleRow {...titleProps} />
        {!!figures && <Card>{figures}</Card>}
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  separated: { borderBottomWidth: 1, borderColor: colors.border },
  gradientHeader: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: colors.headerGradient[1],
  },
  titleRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
