import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { calculatePartIntervalMs } from '../../../../domain/line/effectiveTime';
import type {
  InvalidElement,
  LineElement,
  ProcessElement,
  StorageElement,
} from '../../../../domain/line/elements';
import type { TimeUnit } from '../../../../domain/time/units';
import { Touchable } from '../../../../shared/components/buttons/Touchable';
import { Badge } from '../../../../shared/components/display/Badge';
import { TimeFigure } from '../../../../shared/components/display/Figure';
import {
  Icon,
  MODE_ICONS,
  type IconName,
} from '../../../../shared/components/display/Icon';
import { IconTile } from '../../../../shared/components/display/IconTile';
import {
  DetailText,
  ThemedText,
} from '../../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import {
  describeProcess,
  describeStorage,
} from '../../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../../shared/i18n/localizer';
import type { Tone } from '../../../../shared/theme/colors';
import { layout } from '../../../../shared/theme/layout';
import {
  createThemedStyles,
  useColors,
} from '../../../../shared/theme/ThemeContext';
import {
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../../shared/theme/tokens';
import { STATION_ICONS } from '../stationIcons';

const CONNECTOR_OFFSET = 32;

interface StationRowProps<Element = LineElement> {
  element: Element;
  isBottleneck: boolean;
  unit: TimeUnit;
  dragHandle: ReactNode;
  /** A button at the bottom of the card. */
  offer: ReactNode;
  onPress(): void;
}

function getMarker(
  element: ProcessElement | InvalidElement,
  isBottleneck: boolean,
): { icon: IconName; tone?: Tone } {
  if (element.kind === 'invalid') {
    return { icon: 'help-circle', tone: 'warning' };
  }
  if (isBottleneck) {
    return { icon: 'alert-triangle', tone: 'danger' };
  }
  return {
    icon: element.studyAnalysis
      ? MODE_ICONS[element.studyAnalysis.study.mode]
      : STATION_ICONS.machine,
  };
}

function ProcessCard({
  element,
  isBottleneck,
  unit,
  dragHandle,
  offer,
  onPress,
}: StationRowProps<ProcessElement | InvalidElement>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const localizer = useLocalizer();
  const { t, formatTimeWithUnit } = localizer;
  const { name, parallel } = element.station;
  const { icon, tone } = getMarker(element, isBottleneck);
  const isInvalid = element.kind === 'invalid';
  const status = isInvalid
    ? t('lines.invalid')
    : isBottleneck && t('line.bottleneck');
  const details = isInvalid
    ? t(`lines.invalidReasons.${element.reason}`)
    : describeProcess(element, unit, localizer);
  const effectiveMs = isInvalid ? null : calculatePartIntervalMs(element);

  return (
    <>
      <View style={[styles.card, tone && { borderColor: colors[tone] }]}>
        <View style={styles.row}>
          <Touchable
            label={joinDetails(
              name,
              status,
              details,
              formatTimeWithUnit(effectiveMs, unit),
            )}
            onPress={onPress}
            style={styles.processTarget}
          >
            <IconTile icon={icon} tone={tone} />
            <View style={layout.fill}>
              <View style={styles.titleRow}>
                <ThemedText
                  weight="semiBold"
                  numberOfLines={3}
                  style={layout.shrink}
                >
                  {name}
                </ThemedText>
                {parallel > 1 && (
                  <View>
                    <Badge tone="accent" label={`× ${parallel}`} />
                  </View>
                )}
                <View style={styles.figure}>
                  <TimeFigure
                    size="body"
                    durationMs={effectiveMs}
                    unit={unit}
                  />
                </View>
              </View>
              <DetailText>
                {status && <DetailText color={tone}>{status} · </DetailText>}
                {details}
              </DetailText>
            </View>
          </Touchable>
          {dragHandle}
        </View>
        {!!offer && <View style={styles.offer}>{offer}</View>}
      </View>
      <View style={styles.connector} />
    </>
  );
}

function StorageRow({
  element: { station },
  isBottleneck,
  dragHandle,
  onPress,
}: StationRowProps<StorageElement>): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const color = isBottleneck ? 'danger' : 'textSecondary';
  const details = joinDetails(
    isBottleneck && localizer.t('line.bottleneck'),
    describeStorage(station, localizer),
  );
  return (
    <View style={[styles.row, styles.storage]}>
      <Touchable
        label={joinDetails(station.name, details)}
        onPress={onPress}
        style={styles.storageTarget}
      >
        <Icon
          name={isBottleneck ? 'alert-triangle' : STATION_ICONS[station.kind]}
          size={16}
          color={color}
        />
        <DetailText color={color} style={layout.fill}>
          <DetailText weight="semiBold" color="text">
            {station.name}
          </DetailText>{' '}
          · {details}
        </DetailText>
      </Touchable>
      {dragHandle}
    </View>
  );
}

export function StationRow({
  element,
  ...rowProps
}: StationRowProps): ReactElement {
  return element.kind === 'storage' ? (
    <StorageRow element={element} {...rowProps} />
  ) : (
    <ProcessCard element={element} {...rowProps} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  processTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  figure: { flexGrow: 1, alignItems: 'flex-end' },
  offer: { borderTopWidth: 1, borderColor: colors.border },
  connector: {
    height: spacing.md,
    marginLeft: CONNECTOR_OFFSET,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  storage: {
    marginLeft: CONNECTOR_OFFSET,
    marginRight: 1,
    marginTop: -spacing.sm,
    paddingBottom: spacing.xs,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  storageTarget: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
