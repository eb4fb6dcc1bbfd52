import {createDataDocument} from './createDataDocument';

export async function writeJson({snapshot, path, job}) {
  const json = JSON.stringify(createDataDocument(snapshot), null, 2);
  await job.yieldIfDue();
  await job.services.fileSystem.writeFile(path, `${json}\n`, 'utf8');
}
