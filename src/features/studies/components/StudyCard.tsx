import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accuracy } from '../../../domain/statistics/accuracy';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import { countCompleteCycles } from '../../../domain/study/study';
import type { Study } from '../../../domain/study/types';
import type { TimeUnit } from '../../../domain/time/units';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { Touchable } from '../../../shared/components/buttons/Touchable';
import { Badge } from '../../../shared/components/display/Badge';
import { TimeFigure } from '../../../shared/components/display/Figure';
import { Icon, MODE_ICONS } from '../../../shared/components/display/Icon';
import {
  DetailText,
  ThemedText,
} from '../../../shared/components/display/ThemedText';
import { Card } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { Tone } from '../../../shared/theme/colors';
import { layout } from '../../../shared/theme/layout';
import { spacing } from '../../../shared/theme/tokens';
import type { StudiesDialogRequest } from '../viewmodels/useStudiesViewModel';

interface StudyCardProps {
  revisions: Study[];
  /** Of the latest revision. */
  analysis: StudyAnalysis;
  accuracy: Accuracy | null;
  measuredDay: string | null;
  unit: TimeUnit;
  onOpen(studyId: string): void;
  onOpenDialog(request: StudiesDialogRequest): void;
}

function getStatusTone(cycleCount: number, accuracy: Accuracy | null): Tone {
  if (cycleCount === 0) {
    return 'accent';
  }
  return accuracy?.remainingCycleCount === 0 ? 'success' : 'warning';
}

export const StudyCard = memo(function StudyCardContent({
  revisions,
  analysis,
  accuracy,
  measuredDay,
  unit,
  onOpen,
  onOpenDialog,
}: StudyCardProps): ReactElement {
  const { t, formatTimeWithUnit } = useLocalizer();
  const { study, times, method } = analysis;
  const cycleCount = countCompleteCycles(study);
  const tone = getStatusTone(cycleCount, accuracy);
  const modeName = t(`study.modes.${study.mode}`);
  const revisionLabel =
    study.revision > 1 && t('study.revision', { revision: study.revision });
  const status = joinDetails(
    t('study.cycleCount', { count: cycleCount }),
    tone === 'warning' ? t('studies.needsMore') : measuredDay,
  );

  return (
    <View>
      <Touchable
        label={joinDetails(
          study.name,
          study.station,
          revisionLabel,
          modeName,
          status,
          formatTimeWithUnit(times?.realCycleMs, unit),
        )}
        onPress={() => onOpen(study.id)}
      >
        <Card stripTone={tone} style={styles.card}>
          <View style={[layout.row, styles.badges]}>
            <View style={[layout.row, layout.fill]}>
              {study.station !== '' && (
                <Badge tone="accent" label={study.station} />
              )}
              {revisionLabel && (
                <View>
                  <Badge label={revisionLabel} />
                </View>
              )}
            </View>
            <Icon name={MODE_ICONS[study.mode]} size={14} />
            <DetailText>{modeName}</DetailText>
          </View>
          <View style={layout.wrappingRow}>
            <View style={styles.title}>
              <ThemedText weight="semiBold" numberOfLines={3}>
                {study.name}
              </ThemedText>
              <DetailText>{status}</DetailText>
            </View>
            <View style={styles.figure}>
              <TimeFigure durationMs={times?.realCycleMs} unit={unit} />
              {times && (
                <DetailText size="caption">
                  {t(`study.methods.${method}`)}
                </DetailText>
              )}
            </View>
          </View>
        </Card>
      </Touchable>
      <IconButton
        isPlain
        icon="more-vertical"
        label={t('common.actionsFor', { name: study.name })}
        onPress={() => onOpenDialog({ kind: 'menu', revisions })}
        style={layout.topRight}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  badges: { minHeight: spacing.xxl, paddingRight: spacing.xxl },
  title: { flex: 1, minWidth: '55%' },
  figure: { alignItems: 'flex-end', marginLeft: 'auto' },
});
