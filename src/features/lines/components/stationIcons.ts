import type { StationKind } from '../../../domain/line/types';
import type { IconName } from '../../../shared/components/display/Icon';

export const STATION_ICONS: Record<StationKind, IconName> = {
  study: 'clock',
  machine: 'cpu',
  buffer: 'layers',
  conveyor: 'chevrons-right',
};
