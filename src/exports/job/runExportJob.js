import {removeTemporaryPath} from 'store/files/removeTemporaryPath';
import {throwIfAborted} from './cancellation';
import {classifyError} from './classifyError';
import {createJob} from './createJob';
import {createJobDirectoryName, getExportDirectory} from './exportDirectory';

/**
 * Resolves to the result of `writeOutput(job)`, which writes into the new
 * `job.directory`. After a failure or an abort of `signal`, the directory is
 * removed and the promise rejects with an AppError.
 */
export async function runExportJob(
  {services, signal, onProgress},
  writeOutput,
) {
  const {fileSystem, clock} = services;
  const directoryName = createJobDirectoryName(clock.getTime());
  const directory = `${getExportDirectory(fileSystem)}/${directoryName}`;
  const job = createJob({services, directory, signal, onProgress});
  try {
    await fileSystem.makeDirectory(job.temporaryDirectory);
    const result = await writeOutput(job);
    await removeTemporaryPath(fileSystem, job.temporaryDirectory);
    throwIfAborted(signal);
    return result;
  } catch (error) {
    // Classified first, because the removal frees space.
    const appError = await classifyError(fileSystem, error);
    await removeTemporaryPath(fileSystem, directory);
    throw appError;
  }
}
