import {useEffect, useMemo, useState} from 'react';
import {resolvePath} from 'store/files/paths';
import {useServices} from './useServices';

async function listMissingPaths(fileSystem, paths) {
  const results = await Promise.allSettled(
    paths.map(path => fileSystem.hasPath(resolvePath(fileSystem, path))),
  );
  return paths.filter((path, index) => results[index].value === false);
}

/**
 * Returns `getUri(path)` and `isMissing(path)` for the relative `paths`. A file
 * counts as present until it is checked, which happens when `paths` change.
 */
export function useStoredFiles(paths) {
  const {fileSystem} = useServices();
  const [missingJson, setMissingJson] = useState('[]');
  const pathsJson = JSON.stringify(paths);

  useEffect(() => {
    let isCurrent = true;
    listMissingPaths(fileSystem, JSON.parse(pathsJson)).then(missingPaths => {
      if (isCurrent) {
        setMissingJson(JSON.stringify(missingPaths));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, pathsJson]);

  return useMemo(() => {
    const missingPaths = new Set(JSON.parse(missingJson));
    return {
      getUri: path => fileSystem.getFileUri(resolvePath(fileSystem, path)),
      isMissing: path => missingPaths.has(path),
    };
  }, [fileSystem, missingJson]);
}
