import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { DetailText } from '../display/ThemedText';

export function InlineError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={14} color="danger" />
      </View>
      <DetailText color="danger" style={layout.fill}>
        {message}
      </DetailText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 2 },
});
