import {shareExport} from 'exports/shareExport';
import {setUpProject} from './support/fixtures';

test('a second share is refused while the first is open', async () => {
  const {services, exportFile} = await setUpProject();
  const file = await exportFile('json');
  services.shareSheet.queueResult(new Promise(() => {}));
  shareExport(services, file);

  await expect(shareExport(services, file)).rejects.toMatchObject({
    code: 'shareInProgress',
  });
});

test('a share can follow a failed one', async () => {
  const {services, exportFile} = await setUpProject();
  const file = await exportFile('json');
  services.shareSheet.queueResult(new Error('The activity failed'));
  await expect(shareExport(services, file)).rejects.toMatchObject({
    code: 'shareFailed',
  });

  await expect(shareExport(services, file)).resolves.toBe('completed');
});
