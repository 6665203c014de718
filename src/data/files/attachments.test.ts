import type { AccountScope } from '@/data/account/accountScope';
import { clearStorage, StorageError } from '@/data/storage/scopedStorage';
import { MAX_PDF_BYTES } from '@/domain/attachments';
import type { CreditEntry } from '@/domain/models';
import { createEntryWithCertificate, downloadFile } from '@test/attachments';
import { buildCreditEntry, getDateFromToday } from '@test/builders';
import { JPEG_CONTENT, PDF_CONTENT } from '@test/fakes/files';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startDataLayer, type TestDevice } from '@test/testDevice';

async function setUpAttachmentTest() {
  const { user, device } = await setUpSpecialist();
  const scope = await startDataLayer(device);
  const { fileStore } = device.services;

  function importPhoto() {
    return scope.attachments.importPhoto(fileStore.addTemporaryFile(JPEG_CONTENT));
  }

  function importPdf(content: Buffer) {
    const uri = fileStore.addTemporaryFile(content);

    return scope.attachments.importPdf({
      uri,
      name: 'certificate.pdf',
      contentType: 'application/pdf',
      sizeBytes: content.length,
    });
  }

  async function saveEntry(overrides: Partial<CreditEntry> = {}) {
    const certificateUri = await importPhoto();
    const entry = {
      ...buildCreditEntry({ personId: user.person.id, ...overrides }),
      certificateUri,
    };

    await scope.attachments.uploadQueue.enqueueUpload(certificateUri, [entry.id]);
    await scope.recordWriter.createRecords('credits', [entry]);

    return entry;
  }

  const listFileNames = () => fileStore.listFileNames(user.userId);

  return { user, device, scope, fileStore, importPhoto, importPdf, saveEntry, listFileNames };
}

async function syncAndUpload(scope: AccountScope) {
  await scope.syncScheduler.requestSync();
  await scope.attachments.uploadScheduler.requestSync();
}

function listUploadStates(scope: AccountScope) {
  return scope.attachments.uploadQueue.listUploads().map((upload) => upload.state);
}

/** Holds every upload until the returned function is called. */
function blockUploads({ services: { fileStore } }: TestDevice) {
  const createFormData = fileStore.createFormData.bind(fileStore);
  let unblockUploads = () => {};
  const unblocked = new Promise<void>((resolve) => (unblockUploads = resolve));

  fileStore.createFormData = (file) => unblocked.then(() => createFormData(file));

  return unblockUploads;
}

describe('importing', () => {
  it("deletes the picker's copy of a photo", async () => {
    const { fileStore, importPhoto } = await setUpAttachmentTest();

    await importPhoto();

    expect([...fileStore.contents.keys()]).toEqual([expect.stringContaining('/documents/')]);
  });

  it.each([
    ['notPdf', Buffer.from('<html></html>')],
    ['pdfTooLarge', Buffer.concat([PDF_CONTENT], MAX_PDF_BYTES + 1)],
  ])('rejects a document as %s', async (reason, content) => {
    const { importPdf } = await setUpAttachmentTest();

    await expect(importPdf(content)).rejects.toMatchObject({ reason });
  });

  it('reports a full device as a storage error', async () => {
    const { fileStore, importPhoto } = await setUpAttachmentTest();

    fileStore.isFull = true;

    await expect(importPhoto()).rejects.toBeInstanceOf(StorageError);
  });

  it('stores nothing after sign-out', async () => {
    const { scope, importPhoto } = await setUpAttachmentTest();

    await scope.session.signOut();

    await expect(importPhoto()).rejects.toBeInstanceOf(StorageError);
  });
});

describe('uploading', () => {
  it('uploads a file that was saved offline after a restart', async () => {
    const { user, device, scope, saveEntry } = await setUpAttachmentTest();
    device.setOnline(false);
    const entry = await saveEntry();
    scope.session.close();

    device.setOnline(true);
    await syncAndUpload(await startDataLayer(device));

    expect(await downloadFile(user, entry.certificateUri)).toEqual(JPEG_CONTENT);
  });

  it('keeps a pending upload after its write is gone and the cache is discarded', async () => {
    const { user, device, scope, saveEntry } = await setUpAttachmentTest();
    const unblockUploads = blockUploads(device);
    const entry = await saveEntry();
    await scope.syncScheduler.requestSync();
    await clearStorage(scope.cacheStorage);
    scope.session.close();
    unblockUploads();

    device.setOnline(false);
    const restartedScope = await startDataLayer(device);
    device.setOnline(true);
    await syncAndUpload(restartedScope);

    expect(await downloadFile(user, entry.certificateUri)).toEqual(JPEG_CONTENT);
  });

  it('keeps the upload pending after a network error', async () => {
    const { device, scope, saveEntry } = await setUpAttachmentTest();
    const unblockUploads = blockUploads(device);
    await saveEntry();
    await scope.syncScheduler.requestSync();

    device.setServerReachable(false);
    unblockUploads();
    await scope.attachments.uploadScheduler.requestSync();

    expect(listUploadStates(scope)).toEqual([{ status: 'pending' }]);
  });

  it('uploads the file of a Failed write once the write is corrected', async () => {
    const { user, scope, saveEntry } = await setUpAttachmentTest();
    const entry = await saveEntry({ completedOn: getDateFromToday(5) });
    await syncAndUpload(scope);

    await scope.recordWriter.updateRecord('credits', entry, { completedOn: getDateFromToday() });
    await syncAndUpload(scope);

    expect(await downloadFile(user, entry.certificateUri)).toEqual(JPEG_CONTENT);
  });

  it('ends silently when another device has removed the certificate', async () => {
    const { user, device, scope, saveEntry } = await setUpAttachmentTest();
    const unblockUploads = blockUploads(device);
    const entry = await saveEntry();
    await scope.syncScheduler.requestSync();

    await user.putRecords('credits', [{ ...entry, certificateUri: null }]);
    unblockUploads();
    await scope.attachments.uploadScheduler.requestSync();

    expect(listUploadStates(scope)).toEqual([{ status: 'finished' }]);
  });

  it('refuses to start with an unknown format version', async () => {
    const { device, scope } = await setUpAttachmentTest();

    await scope.durableStorage.setItem('upload:future', JSON.stringify({ formatVersion: 2 }));
    scope.session.close();

    await expect(startDataLayer(device)).rejects.toThrow('formatVersion must be 1, got 2');
  });
});

describe('downloading', () => {
  it('keeps a downloaded file for offline use', async () => {
    const { user, device, scope, fileStore } = await setUpAttachmentTest();
    const { certificateUri } = await createEntryWithCertificate(user, PDF_CONTENT);
    await scope.attachments.getFile(certificateUri);
    await syncAndUpload(scope);

    device.setOnline(false);
    const file = await scope.attachments.getFile(certificateUri);

    expect([file.contentType, fileStore.getContent(file.uri)]).toEqual([
      'application/pdf',
      PDF_CONTENT,
    ]);
  });

  it("rejects with the server's error for a file that is not uploaded yet", async () => {
    const { user, scope } = await setUpAttachmentTest();
    const { certificateUri } = await createEntryWithCertificate(user);

    await expect(scope.attachments.getFile(certificateUri)).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });
});

describe('cleanup', () => {
  it('removes the file of a deleted entry', async () => {
    const { scope, saveEntry, listFileNames } = await setUpAttachmentTest();
    const entry = await saveEntry();
    await syncAndUpload(scope);

    await scope.recordWriter.deleteRecord('credits', entry.id);
    await syncAndUpload(scope);
    await waitForCleanup();

    expect([await listFileNames(), listUploadStates(scope)]).toEqual([[], []]);
  });

  it('keeps a file that another device detached while its entry exists', async () => {
    const { user, scope, saveEntry, listFileNames } = await setUpAttachmentTest();
    const entry = await saveEntry();
    await syncAndUpload(scope);

    await user.putRecords('credits', [{ ...entry, certificateUri: null }]);
    await syncAndUpload(scope);
    await waitForCleanup();

    expect(await listFileNames()).toHaveLength(1);
  });

  it('keeps the file of an open form', async () => {
    const { scope, importPhoto, listFileNames } = await setUpAttachmentTest();
    scope.attachments.suspendCleanup();
    await importPhoto();

    await syncAndUpload(scope);
    await waitForCleanup();

    expect(await listFileNames()).toHaveLength(1);
  });

  it('removes the file of a discarded form', async () => {
    const { scope, importPhoto, listFileNames } = await setUpAttachmentTest();
    const resumeCleanup = scope.attachments.suspendCleanup();
    await importPhoto();

    resumeCleanup();
    await syncAndUpload(scope);
    await waitForCleanup();

    expect(await listFileNames()).toEqual([]);
  });

  it('removes every file on sign-out', async () => {
    const { scope, saveEntry, listFileNames } = await setUpAttachmentTest();
    await saveEntry();

    await scope.session.signOut();

    expect(await listFileNames()).toEqual([]);
  });

  // Cleanup touches only in-memory fakes, so it ends before the next macrotask.
  function waitForCleanup() {
    return new Promise(setImmediate);
  }
});
