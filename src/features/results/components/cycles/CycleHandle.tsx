import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { setCycleDeleted } from '../../../../domain/study/editTimes';
import type { Cycle, Study } from '../../../../domain/study/types';
import type { TimeUnit } from '../../../../domain/time/units';
import { Touchable } from '../../../../shared/components/buttons/Touchable';
import { Icon } from '../../../../shared/components/display/Icon';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { describeCycleStatus } from '../../../../shared/i18n/studyTexts';
import type { ResultsDialogRequest } from '../../types/resultsDialog';
import { ROW_HEIGHT, useTableStyles } from './tableStyles';

interface CycleHandleProps {
  cycle: Cycle;
  totalMs: number | null;
  unit: TimeUnit;
  onOpenDialog(request: ResultsDialogRequest): void;
  onChangeStudy(update: (study: Study) => Study): void;
}

/** The fixed cells of a cycle. A swipe to the left deletes or restores the cycle, and a tap offers the same. */
export const CycleHandle = memo(function CycleHandleContent({
  cycle,
  totalMs,
  unit,
  onOpenDialog,
  onChangeStudy,
}: CycleHandleProps): ReactElement {
  const styles = useTableStyles();
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const status = describeCycleStatus(cycle, localizer);
  const total = formatTime(totalMs, unit);

  function renderAction(): ReactElement {
    return (
      <View style={styles.swipeAction}>
        <Icon name={cycle.deleted ? 'rotate-ccw' : 'trash-2'} color="danger" />
      </View>
    );
  }

  return (
    <View style={[styles.row, { top: cycle.index * ROW_HEIGHT }]}>
      <Swipeable
        ref={swipeableRef}

        renderRightActions={renderAction}
        onSwipeableWillOpen={() => {
          swipeableRef.current?.close();
          onChangeStudy(study =>
            setCycleDeleted(study, cycle.id, !cycle.deleted),
          );
        }}
      >
        <View style={styles.opaque}>
          <Touchable
            label={joinDetails(
              t('study.cycleNumber', { number: cycle.index + 1 }),
              status ?? `${t('study.total')} ${total}`,
            )}
            onPress={() => onOpenDialog({ kind: 'cycle', cycle })}
            style={styles.fixedCells}
          >
            <DetailText isFigure isStruck={cycle.deleted}>
              {cycle.index + 1}
            </DetailText>
            {status ? (
              <DetailText size="caption" numberOfLines={1}>
                {status}
              </DetailText>
            ) : (
              <DetailText isFigure weight="semiBold" color="text">
                {total}
              </DetailText>
            )}
          </Touchable>
        </View>
      </Swipeable>
    </View>
  );
});
