import {throwIfAborted} from 'jobs/cancellation';
import {createJob} from 'jobs/createJob';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';
import {classifyError} from './classifyError';
import {createJobDirectoryName, getExportDirectory} from './exportDirectory';

/**
 * Resolves to the result of `writeOutput(job)`, which writes its output into the
 * new `job.directory` and intermediate files into `job.temporaryDirectory`. After
 * a failure or an abort of `signal`, both are removed and the promise rejects
 * with an AppError.
 */
export async function runExportJob(
  {services, signal, onProgress},
  writeOutput,
) {
  const {fileSystem, clock} = services;
  const directoryName = createJobDirectoryName(clock.getTime());
  const directory = `${getExportDirectory(fileSystem)}/${directoryName}`;
  const job = {
    ...createJob({services, signal, onProgress}),
    directory,
    temporaryDirectory: `${directory}/temporary`,
  };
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
