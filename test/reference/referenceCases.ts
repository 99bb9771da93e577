const TOLERANCE = 0.001;

/** Whole numbers must match exactly, and others to 0.001. Returns a description of each difference. */
export function listDifferences(actual, expected, path = 'expected') {
  if (expected !== null && typeof expected === 'object') {
    const hasOtherLength =
      Array.isArray(expected) && actual?.length !== expected.length;
    return hasOtherLength
      ? [`${path}.length is ${actual?.length}, expected ${expected.length}`]
      : Object.keys(expected).flatMap(key =>
          listDifferences(actual?.[key], expected[key], `${path}.${key}`),
        );
  }
  const isFraction =
    typeof expected === 'number' && !Number.isInteger(expected);
  const isMatch = isFraction
    ? Math.abs(actual - expected) <= TOLERANCE
    : actual === expected;
  return isMatch ? [] : [`${path} is ${actual}, expected ${expected}`];
}
