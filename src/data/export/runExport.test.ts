import { FakeExporter } from '@test/fakes/exporter';
import { FakeFileStore } from '@test/fakes/fileStore';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startDataLayer } from '@test/testDevice';

import { runExport } from './runExport';

it('deletes the files of a task that fails', async () => {
  const exporter = new FakeExporter(new FakeFileStore());

  const result = runExport(exporter, async (directory) => {
    await directory.writeText('entries.csv', 'Date');

    throw new Error('sharing failed');
  });

  await expect(result).rejects.toThrow('sharing failed');
  expect(exporter.listStoredPaths()).toEqual([]);
});

it('has its files deleted by a sign-out', async () => {
  const { device } = await setUpSpecialist();
  const { session } = await startDataLayer(device);
  const { exporter } = device.services;

  const pathsAfterSignOut = await runExport(exporter, async (directory) => {
    await directory.writeText('entries.csv', 'Date');
    await session.signOut();

    return exporter.listStoredPaths();
  });

  expect(pathsAfterSignOut).toEqual([]);
});
