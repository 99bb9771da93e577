export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the decimal value that `value` approximates: 52.405 for 52.404999999999994. */
export function removeBinaryError(value: number): number {
  return Number(value.toPrecision(14));
}

export function roundHalfUp(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(removeBinaryError(value * factor)) / factor;
}

/** Returns ⌈`dividend` / `divisor`⌉. Binary error does not raise an exact quotient. */
export function divideRoundingUp(dividend: number, divisor: number): number {
  return Math.ceil(removeBinaryError(dividend / divisor));
}
