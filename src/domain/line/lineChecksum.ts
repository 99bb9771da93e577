import type { LineElement } from './elements';

/** A prime small enough that `checksum * CHECKSUM_BASE` stays a safe integer. */
const CHECKSUM_MODULUS = 35_184_372_088_777;
const CHECKSUM_BASE = 131;

function getTimingInputs(element: LineElement): unknown[] {
  switch (element.kind) {
    case 'process':
      return [
        element.station.parallel,
        element.station.plannedStops.map(stop => [
          stop.trigger,
          stop.interval,
          stop.durationMs,
        ]),
        element.workItems.map(item => [item.key, item.durationMs.toFixed(3)]),
      ];
    case 'storage':
      return [element.station.kind, element.slotCount, element.transferMs];
    case 'invalid':
      return [];
  }
}

/** Returns a value that changes with any input to a simulation or a proposal, but not with a name. */
export function calculateLineChecksum(elements: LineElement[]): string {
  const text = JSON.stringify(elements.map(getTimingInputs));
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum =
      (checksum * CHECKSUM_BASE + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum.toString(36);
}
