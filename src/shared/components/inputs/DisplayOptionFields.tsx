import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayOptions } from '../../../domain/settings';
import { METHODS } from '../../../domain/statistics/methods';
import { TIME_UNITS, UNIT_LABELS } from '../../../domain/time/units';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useLocalizer } from '../../i18n/LanguageContext';
import { layout } from '../../theme/layout';
import { ActionRow } from '../buttons/ActionRow';
import { MenuDialog } from '../dialogs/MenuDialog';
import { SegmentedControl } from './SegmentedControl';
import { SelectButton } from './SelectButton';

interface DisplayOptionProps {
  options: DisplayOptions;
  onChange(options: DisplayOptions): void;
}

function MethodSwitch({
  options,
  onChange,
  isInline,
}: DisplayOptionProps & { isInline?: boolean }): ReactElement {
  const { t } = useLocalizer();
  return (
    <SegmentedControl
      label={t('study.method')}
      isLabelHidden={isInline}
      values={METHODS}
      selectedValue={options.method}
      getLabel={method => t(`study.methods.${method}`)}
      onSelect={method => onChange({ unit: options.unit, method })}
      style={isInline && styles.inlineSwitch}
    />
  );
}

/** The unit and method as two labelled fields of a form. */
export function DisplayOptionFields({
  options,
  onChange,
}: DisplayOptionProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <SegmentedControl
        label={t('study.unit')}
        values={TIME_UNITS}
        selectedValue={options.unit}
        getLabel={unit => UNIT_LABELS[unit]}
        onSelect={unit => onChange({ method: options.method, unit })}
      />
      <MethodSwitch options={options} onChange={onChange} />
    </>
  );
}

/** The method and unit in one row above figures. The screen opens `UnitDialog` on `onPressUnit`. */
export function DisplayOptionBar({
  options,
  onChange,
  onPressUnit,
}: DisplayOptionProps & { onPressUnit(): void }): ReactElement {
  const { fontScale } = useScreenMetrics();
  const { t } = useLocalizer();
  return (
    <View style={layout.wrappingRow}>
      <MethodSwitch isInline options={options} onChange={onChange} />
      <SelectButton
        isLabelHidden
        label={t('study.unit')}
        value={
          options.unit === 's' && fontScale <= 1
            ? t('study.units.s')
            : UNIT_LABELS[options.unit]
        }
        onPress={onPressUnit}
        style={styles.unitButton}
      />
    </View>
  );
}

export function UnitDialog({
  options,
  onChange,
  onClose,
}: DisplayOptionProps & { onClose(): void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <MenuDialog title={t('study.unit')} onClose={onClose}>
      {TIME_UNITS.map(unit => (
        <ActionRow
          key={unit}
          title={UNIT_LABELS[unit]}
          subtitle={t(`study.units.${unit}`)}
          isSelected={unit === options.unit}
          onPress={() => {
            onChange({ ...options, unit });
            onClose();
          }}
        />
      ))}
    </MenuDialog>
  );
}

const styles = StyleSheet.create({
  inlineSwitch: { flexGrow: 1 },
  unitButton: { minWidth: 76 },
});
