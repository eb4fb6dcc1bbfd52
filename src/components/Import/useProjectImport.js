import {ImportSheet} from './ImportSheet';
import {useImportRun} from './useImportRun';

/**
 * Returns `startImport`, which opens the file picker, and `importSheet`, which
 * the caller renders where it stays mounted while projects are added.
 */
export function useProjectImport() {
  const {importState, startImport, closeImport} = useImportRun();
  const importSheet = (
    <ImportSheet
      importState={importState}
      onChooseFile={startImport}
      onClose={closeImport}
    />
  );
  return {startImport, importSheet};
}
