import {getRecordSuffix, parseCloudPath} from './cloudPaths';
import {openDeliveryLog} from './openDeliveryLog';

const PAGE_SIZE = 200;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Implements pullRecords on an open container. */
export function createRecordReader({cloudModule, container, fileSystem}) {
  const {unreadPaths} = container;
  const requestedPaths = new Set();
  let log = null;

  async function seekLog(cursor) {
    if (log?.getCursor() !== cursor) {
      log = null;
      log = await openDeliveryLog(fileSystem, cursor, container.hasRecord);
      container.markAllUnread();
    }
  }

  async function requestDownloads(paths) {
    const newPaths = paths.filter(path => !requestedPaths.has(path));
    if (newPaths.length > 0) {
      await cloudModule.startDownloads(newPaths);
      newPaths.forEach(path => requestedPaths.add(path));
    }
  }

  /** Reads a page. A file that fails or is incomplete stays unread. */
  async function readPage(paths) {
    const page = {records: [], completePaths: [], failureCount: 0};
    for (const path of paths) {
      const text = await cloudModule.readText(path).catch(() => null);
      if (text === null) {
        page.failureCount += 1;
      } else if (getRecordSuffix(text) === parseCloudPath(path).suffix) {
        page.records.push({...parseJson(text), source: path});
        page.completePaths.push(path);
      } else {
        page.records.push({source: path});
      }
      if (page.completePaths.length === PAGE_SIZE) {
        break;
      }
    }
    return page;
  }

  return async function pullRecords(cursor) {
    await seekLog(cursor);
    [...unreadPaths]
      .filter(log.hasPath)
      .forEach(path => unreadPaths.delete(path));
    const paths = [...unreadPaths];
    const remotePaths = paths.filter(path => !container.isDownloaded(path));
    await requestDownloads(remotePaths);

    const page = await readPage(paths.filter(container.isDownloaded));
    await log.appendPaths(page.completePaths).catch(error => {
      // Part of the text may have been appended, so the log must be reopened.
      log = null;
      throw error;
    });
    if (page.completePaths.length === 0) {
      // Nothing has arrived, so the next call requests the downloads again.
      requestedPaths.clear();
    }
    return {
      records: page.records,
      cursor: log.getCursor(),
      hasMore: page.completePaths.length === PAGE_SIZE,
      remainingCount: remotePaths.length + page.failureCount,
    };
  };
}
