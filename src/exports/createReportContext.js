import {createLengthFormat} from 'localization/formatLength';
import {loadTranslator} from 'localization/i18n';

/**
 * Resolves to the snapshot with `t` and `lengthFormat` for its language and its
 * project's units. The PDF and XLSX writers pass it around as `report`.
 */
export async function createReportContext(snapshot) {
  return {
    ...snapshot,
    t: await loadTranslator(snapshot.language),
    lengthFormat: createLengthFormat(snapshot.language, snapshot.project.units),
  };
}
