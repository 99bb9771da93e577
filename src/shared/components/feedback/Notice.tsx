import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../display/Icon';
import { DetailText, ThemedText } from '../display/ThemedText';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-octagon',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  action?: ReactNode;
}

export function Notice({
  tone = 'accent',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}

        style={styles.content}
      >
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <View style={layout.fill}>
          {!!title && (
            <ThemedText weight="semiBold" color={tone}>
              {title}
            </ThemedText>
          )}
          <DetailText color="text">{message}</DetailText>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
