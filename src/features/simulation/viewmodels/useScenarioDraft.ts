import { useState } from 'react';
import { RANGES } from '../../../domain/limits';
import type {
  Failure,
  SimulationScenario,
} from '../../../domain/simulation/types';
import { formatDurationInput } from '../../../domain/time/formatDuration';
import { MS_PER_HOUR } from '../../../domain/time/units';
import { createDurationField } from '../../../shared/forms/fieldSchemas';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';

export const PERIOD_CHOICES = ['shift', 'day', 'custom'] as const;
type PeriodChoice = (typeof PERIOD_CHOICES)[number];

const PRESET_HOURS: Partial<Record<PeriodChoice, number>> = {
  shift: 8,
  day: 24,
};
const DEFAULT_SCENARIO: SimulationScenario = { periodH: 8, failures: [] };

interface ScenarioFields {
  periodChoice: PeriodChoice;
  customText: string;
  failures: Failure[];
}

export interface ScenarioDraft extends ScenarioFields {
  /** Null while the custom period is invalid. */
  periodH: number | null;
  periodError: string | undefined;
  changeFields(changes: Partial<ScenarioFields>): void;
  loadScenario(scenario: SimulationScenario): void;
}

/** The period and the failures that the next run will use. */
export function useScenarioDraft(
  initialScenario: SimulationScenario = DEFAULT_SCENARIO,
): ScenarioDraft {
  const localizer = useLocalizer();

  function toFields({ periodH, failures }: SimulationScenario): ScenarioFields {
    return {
      periodChoice:
        PERIOD_CHOICES.find(choice => PRESET_HOURS[choice] === periodH) ??
        'custom',
      customText: formatDurationInput(
        periodH * MS_PER_HOUR,
        'h',
        localizer.language,
      ),
      failures,
    };
  }

  const [fields, setFields] = useState(() => toFields(initialScenario));
  const customPeriod = createDurationField(
    RANGES.periodMs,
    'h',
    localizer,
  ).safeParse(fields.customText);
  return {
    ...fields,
    periodH:
      PRESET_HOURS[fields.periodChoice] ??
      (customPeriod.success ? customPeriod.data / MS_PER_HOUR : null),
    periodError: customPeriod.error?.issues[0].message,
    changeFields: changes => setFields(current => ({ ...current, ...changes })),
    loadScenario: scenario => setFields(toFields(scenario)),
  };
}
