import {createRandomId} from './createRandomId';

// iCloud delivers files in any order, so no timestamp can serve as a cursor.
// This local log lists the paths that pullRecords has returned, after a first
// line with the log's id. A cursor is `<log id>:<path count>`.

const encodeLines = lines => btoa(lines.map(line => `${line}\n`).join(''));

async function readLines(fileSystem, path) {
  if (!(await fileSystem.hasPath(path))) {
    return [];
  }
  // The last element is empty, or a line that a crash left incomplete.
  return atob(await fileSystem.readFile(path, 'base64'))
    .split('\n')
    .slice(0, -1);
}

/** Returns the id and paths of the log at `cursor`. A missing log gives an empty one with a new id. */
function selectLog([storedId, ...storedPaths], cursor, isListed) {
  const [id, pathCount] = cursor?.split(':') ?? [];
  if (!cursor || id !== storedId || Number(pathCount) > storedPaths.length) {
    return {id: createRandomId(), paths: []};
  }
  const paths = storedPaths.slice(0, Number(pathCount));
  const listedPaths = paths.filter(isListed);
  const isMostlyObsolete = listedPaths.length < paths.length / 2;
  return isMostlyObsolete
    ? {id: createRandomId(), paths: listedPaths}
    : {id, paths};
}

/** Opens the log at `cursor`. `isListed(path)` tells if iCloud still has a file. */
export async function openDeliveryLog(fileSystem, cursor, isListed) {
  const logPath = `${fileSystem.cacheDirectory}/sync-deliveries`;
  const lines = await readLines(fileSystem, logPath);
  const {id, paths} = selectLog(lines, cursor, isListed);
  await fileSystem.writeFile(logPath, encodeLines([id, ...paths]), 'base64');
  const deliveredPaths = new Set(paths);
  let pathCount = paths.length;

  return {
    getCursor: () => `${id}:${pathCount}`,
    hasPath: path => deliveredPaths.has(path),

    async appendPaths(newPaths) {
      if (newPaths.length > 0) {
        await fileSystem.appendFile(logPath, encodeLines(newPaths));
        newPaths.forEach(path => deliveredPaths.add(path));
        pathCount += newPaths.length;
      }
    },
  };
}
