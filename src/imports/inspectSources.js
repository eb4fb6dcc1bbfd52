import {LIMITS} from 'domain/limits';
import {truncateToLength} from 'domain/truncateToLength';
import {isCancellation} from 'jobs/cancellation';
import {mapWithProgress} from 'jobs/createJob';
import {getIdUsage} from 'store/records/getIdUsage';
import {listMediaRecords, sumMediaBytes} from './mediaFiles';
import {parseProjectJson} from './projectFile/parseProjectJson';
import {
  isForeignFileError,
  readProjectJson,
} from './projectFile/readProjectJson';
import {countMedia, resolveMedia} from './projectFile/resolveMedia';
import {listRecordIds} from './recordIds';

async function summarizeProject(store, source, contents) {
  const resolvedContents = resolveMedia(source, contents);
  const listed = countMedia(contents);
  const included = countMedia(resolvedContents);
  const mediaBytes = sumMediaBytes(listMediaRecords(resolvedContents));
  return {
    name: contents.project.name,
    openingCount: contents.openings.length,
    ...included,
    absentPhotoCount: listed.photoCount - included.photoCount,
    absentAttachmentCount: listed.attachmentCount - included.attachmentCount,
    isStandalone: source.isStandalone,
    byteCount: source.jsonEntry.byteCount + mediaBytes,
    idUsage: await getIdUsage(store, listRecordIds(contents)),
  };
}

function getUnvalidatedName(json, source) {
  const name = json?.project?.name;
  return typeof name === 'string' && name.trim()
    ? truncateToLength(name, LIMITS.projectNameLength)
    : source.jsonEntry.name;
}

async function inspectSource(store, job, source) {
  let json = null;
  try {
    json = await readProjectJson(job, source.jsonEntry);
    const contents = await parseProjectJson(job, json);
    return {
      summary: await summarizeProject(store, source, contents),
      error: null,
    };
  } catch (error) {
    if (isCancellation(error)) {
      throw error;
    }
    return {summary: {name: getUnvalidatedName(json, source)}, error};
  }
}

/**
 * Validates each source, and resolves to `{source, summary, error}` for those
 * that are Mullion projects. The records are not retained, so that memory holds
 * one project at a time. With an `error`, the summary has only `name`.
 */
export async function inspectSources(store, job, sources) {
  const candidates = await mapWithProgress(
    job,
    sources,
    async (source, index) => {
      const {summary, error} = await inspectSource(store, job, source);
      return {source, summary: {...summary, index}, error};
    },
  );
  return candidates.filter(({error}) => !error || !isForeignFileError(error));
}
