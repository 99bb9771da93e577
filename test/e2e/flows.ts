export const SAMPLE_LINE = 'Gearbox assembly (sample)';
export const SAMPLE_STUDY = 'Fit gear set (sample)';

export async function createStudy(preview, name, mode, stepText) {
  await preview.tap('New study');
  await preview.fill('Name', name);
  await preview.tap(mode, 'radio');
  if (stepText) {
    await preview.tap('Text', 'radio');
    await preview.fill('One step per line', stepText);
  }
  await preview.tap('Save');
}

export async function loadSampleLine(preview) {
  await preview.tap('Settings', 'tab');
  await preview.tap('Load sample line');
}
