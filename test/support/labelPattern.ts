/** Matches an accessible name that is `label`, or `label` followed by details. */
export function createLabelPattern(label: string | RegExp): RegExp {
  if (typeof label !== 'string') {
    return label;
  }
  const escapedLabel = label
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${escapedLabel}($| · |: )`);
}
