import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import type { StudyMode } from '../../../domain/study/types';
import type { TextColor } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';

export type IconName = FeatherIconName;

export const MODE_ICONS: Record<StudyMode, IconName> = {
  timeStudy: 'clock',
  video: 'video',
  simple: 'watch',
  stepTimer: 'grid',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** An icon is decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 18,
  color = 'textSecondary',
}: IconProps): ReactElement {
  return (
    <Feather aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}
