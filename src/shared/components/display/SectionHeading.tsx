import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface SectionHeadingProps {
  icon: IconName;
  title: string;
  accessory?: ReactNode;
}

export function SectionHeading({
  icon,
  title,
  accessory,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={layout.wrappingRow}>
      <Icon name={icon} size={14} color="accent" />
      <ThemedText
        role="heading"
        size="caption"
        weight="extraBold"
        color="accent"
        style={styles.title}
      >
        {title}
      </ThemedText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexGrow: 1,
    flexShrink: 1,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
