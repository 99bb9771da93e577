import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
}));
