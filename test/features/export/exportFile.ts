import { collectReport } from '../../../src/features/export/services/collectReport';
import { createExporter } from '../../../src/features/export/services/createExporter';
import { getLocalizer } from '../../../src/shared/i18n/localizer';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { CREATED_AT } from '../../support/builders';

/** Exports the first line of `data`, or else its first study, and returns the bytes. */
export async function exportFile(
  data,
  format,
  { language = 'en', unit = 's', method = 'mean' } = {},
) {
  const { files, fontLoader } = createFakePlatform();
  const [lineId] = Object.keys(data.lines);
  const subject = lineId
    ? { kind: 'line', id: lineId }
    : { kind: 'study', id: Object.keys(data.studies)[0] };
  const context = {
    localizer: getLocalizer(language),
    unit,
    method,
    createdAt: CREATED_AT,
  };
  const { path } = await createExporter(files, fontLoader).exportReport(
    collectReport(data, subject, method),
    format,
    context,
  );
  return files.readFile(path);
}
