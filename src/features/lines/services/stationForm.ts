import { z } from 'zod';
import { RANGES } from '../../../domain/limits';
import type {
  PlannedStop,
  Station,
  StationKind,
} from '../../../domain/line/types';
import { formatDurationInput } from '../../../domain/time/formatDuration';
import type { TimeUnit } from '../../../domain/time/units';
import {
  createDurationField,
  createIntegerField,
  createNameField,
} from '../../../shared/forms/fieldSchemas';
import type { Localizer } from '../../../shared/i18n/localizer';

/** A station with each number as the text of its field. */
type AsFields<Value> = Value extends unknown
  ? {
      [Key in keyof Value]: Key extends 'order'
        ? number
        : Value[Key] extends number
          ? string
          : Value[Key];
    }
  : never;

export type StationFields = AsFields<Station>;

export function createStationSchema(
  unit: TimeUnit,
  localizer: Localizer,
): z.ZodType<Station, StationFields> {
  const transferField = createDurationField(RANGES.transferMs, unit, localizer);
  const baseSchema = z.object({
    id: z.string(),
    order: z.number(),
    name: createNameField(localizer),
  });
  const processSchema = baseSchema.extend({
    parallel: createIntegerField(RANGES.parallel, localizer),
    plannedStops: z.custom<PlannedStop[]>(),
  });
  return z.discriminatedUnion('kind', [
    processSchema.extend({
      kind: z.literal('study'),
      studyId: z.string().nullable(),
    }),
    processSchema.extend({
      kind: z.literal('machine'),
      fixedCycleMs: createDurationField(RANGES.processMs, unit, localizer),
    }),
    baseSchema.extend({
      kind: z.literal('buffer'),
      capacity: createIntegerField(RANGES.capacity, localizer),
      handlingInMs: transferField,
      handlingOutMs: transferField,
    }),
    baseSchema.extend({
      kind: z.literal('conveyor'),
      places: createIntegerField(RANGES.places, localizer),
      transportMs: transferField,
    }),
  ]);
}

export function toStationFields(
  station: Station,
  unit: TimeUnit,
  { language }: Localizer,
): StationFields {
  const toTimeText = (durationMs: number): string =>
    formatDurationInput(durationMs, unit, language);
  switch (station.kind) {
    case 'study':
      return { ...station, parallel: String(station.parallel) };
    case 'machine':
      return {
        ...station,
        parallel: String(station.parallel),
        fixedCycleMs: toTimeText(station.fixedCycleMs),
      };
    case 'buffer':
      return {
        ...station,
        capacity: String(station.capacity),
        handlingInMs: toTimeText(station.handlingInMs),
        handlingOutMs: toTimeText(station.handlingOutMs),
      };
    case 'conveyor':
      return {
        ...station,
        places: String(station.places),
        transportMs: toTimeText(station.transportMs),
      };
  }
}

export function createStationFields(
  id: string,
  kind: StationKind,
  { t }: Localizer,
): StationFields {
  const baseFields = { id, order: 0, name: t(`line.kinds.${kind}`) };
  const processFields = {
    ...baseFields,
    name: '',
    parallel: '1',
    plannedStops: [],
  };
  switch (kind) {
    case 'study':
      return { ...processFields, kind, studyId: null };
    case 'machine':
      return { ...processFields, kind, fixedCycleMs: '' };
    case 'buffer':
      return {
        ...baseFields,
        kind,
        capacity: '',
        handlingInMs: '0',
        handlingOutMs: '0',
      };
    case 'conveyor':
      return { ...baseFields, kind, places: '', transportMs: '' };
  }
}
