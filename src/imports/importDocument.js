import {isCancellation, raceWithAbort} from 'jobs/cancellation';
import {createJob, createJobStage} from 'jobs/createJob';
import {importProject} from './importProject';
import {inspectSources} from './inspectSources';
import {createForeignFileError} from './projectFile/readProjectJson';
import {listSources} from './source/listSources';
import {withLocalCopy} from './withLocalCopy';

const INSPECTION_PROGRESS = 0.1;

async function selectCandidates(job, candidates, resolveConflicts) {
  const validCandidates = candidates.filter(({error}) => !error);
  const conflicts = validCandidates
    .map(({summary}) => summary)
    .filter(summary => summary.idUsage);
  const acceptedIndexes = new Set(
    conflicts.length > 0
      ? await raceWithAbort(
          resolveConflicts({
            conflicts,
            newCount: validCandidates.length - conflicts.length,
          }),
          job.signal,
        )
      : [],
  );
  return validCandidates.filter(
    ({summary}) => !summary.idUsage || acceptedIndexes.has(summary.index),
  );
}

async function importCandidate(store, job, {source, summary}) {
  try {
    const savedProject = await importProject(store, job, source);
    job.reportProgress(1);
    return {...summary, ...savedProject, outcome: 'imported'};
  } catch (error) {
    return isCancellation(error)
      ? {...summary, outcome: 'cancelled'}
      : {...summary, outcome: 'failed', error};
  }
}

/** Resolves to a Map from each of `candidates` to its result. */
async function importCandidates(store, job, candidates) {
  const totalBytes = candidates.reduce(
    (sum, {summary}) => sum + summary.byteCount,
    0,
  );
  const results = new Map();
  let progress = 0;
  for (const candidate of candidates) {
    const {summary} = candidate;
    const startProgress = progress;
    progress += summary.byteCount / totalBytes;
    const stage = createJobStage(job, startProgress, progress);
    results.set(
      candidate,
      job.signal?.aborted
        ? {...summary, outcome: 'cancelled'}
        : await importCandidate(store, stage, candidate),
    );
  }
  return results;
}

function createUnselectedResult({summary, error}) {
  return error
    ? {...summary, outcome: 'failed', error}
    : {...summary, outcome: 'skipped'};
}

/**
 * Imports the projects of a picked ZIP or JSON file, each whole or not at all.
 *
 * If ids are in use, `resolveConflicts({conflicts, newCount})` resolves to the
 * `index` of each conflict to import; the others are skipped.
 *
 * Resolves to each project's summary with its `outcome`: 'imported' (with
 * `projectId`), 'skipped', 'cancelled' or 'failed' (with `error`). Rejects only
 * before anything is saved: for a file that is refused as a whole, or a cancel.
 */
export function importDocument(
  store,
  {pickedDocument, resolveConflicts, ...jobOptions},
) {
  const job = createJob(jobOptions);
  return withLocalCopy(job.services, pickedDocument, async file => {
    const candidates = await inspectSources(
      store,
      createJobStage(job, 0, INSPECTION_PROGRESS),
      await listSources(job, file),
    );
    if (candidates.length === 0) {
      throw createForeignFileError(file.name);
    }
    const results = await importCandidates(
      store,
      createJobStage(job, INSPECTION_PROGRESS, 1),
      await selectCandidates(job, candidates, resolveConflicts),
    );
    return candidates.map(
      candidate => results.get(candidate) ?? createUnselectedResult(candidate),
    );
  });
}
