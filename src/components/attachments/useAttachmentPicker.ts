import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import { logError } from '@/lib/logError';
import { useServices } from '@/platform/ServicesContext';

export type AttachmentSource = 'camera' | 'photos' | 'pdf';

export interface PickerFailure {
  error: unknown;
  /** Set when some of several photos failed. */
  counts?: { skippedCount: number; photoCount: number };
}

export interface AttachmentPicker {
  /** The form must not be saved meanwhile, or it would lose the file. */
  isBusy: boolean;
  progress: { photoNumber: number; photoCount: number } | undefined;
  failure: PickerFailure | undefined;
  openSource: (source: AttachmentSource) => void;
}

interface AttachmentPickerOptions<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>;
  /** The route that reopens the form if the system ends the app while a picker is showing. */
  formHref: string;
  maxPhotoCount: number;
  onPick: (fileUri: string, otherFileUris: string[]) => void;
}

/** Runs the device's pickers for a form, and stores what the user picks. */
export function useAttachmentPicker<Values extends FieldValues>({
  form,
  formHref,
  maxPhotoCount,
  onPick,
}: AttachmentPickerOptions<Values>): AttachmentPicker {
  const { filePicker } = useServices();
  const { importPhoto, importPdf, suspendCleanup, draftStore } = useAccountScope().attachments;
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<AttachmentPicker['progress']>();
  const [failure, setFailure] = useState<PickerFailure>();

  async function importPhotos(uris: readonly string[]): Promise<string[]> {
    const photoCount = uris.length;
    const fileUris: string[] = [];
    let skippedCount = 0;

    for (const [index, uri] of uris.entries()) {
      setProgress(photoCount > 1 ? { photoNumber: index + 1, photoCount } : undefined);

      try {
        fileUris.push(await importPhoto(uri));
      } catch (error) {
        skippedCount += 1;
        setFailure({ error, counts: photoCount > 1 ? { skippedCount, photoCount } : undefined });
      }
    }

    return fileUris;
  }

  async function pickFiles(source: AttachmentSource): Promise<string[]> {
    if (source === 'camera') {
      return importPhotos(await filePicker.takePhoto());
    }
    if (source === 'photos') {
      return importPhotos(await filePicker.pickPhotos(maxPhotoCount));
    }

    const file = await filePicker.pickDocument(['application/pdf']);

    return file ? [await importPdf(file)] : [];
  }

  async function pickFilesWithDraft(source: AttachmentSource): Promise<string[]> {
    await draftStore.saveDraft({ href: formHref, values: form.getValues() });

    return pickFiles(source).finally(draftStore.clearDraft);
  }

  async function recoverFiles(): Promise<string[]> {
    return importPhotos(await filePicker.recoverPhotos());
  }

  async function attachFiles(loadFiles: () => Promise<string[]>): Promise<void> {
    setIsBusy(true);
    setFailure(undefined);

    try {
      const [fileUri, ...otherFileUris] = await loadFiles();

      if (fileUri) {
        onPick(fileUri, otherFileUris);
      }
    } catch (error) {
      setFailure({ error });
    }

    setIsBusy(false);
    setProgress(undefined);
  }

  const restoreInterruptedDraft = useEffectEvent(() => {
    const draft = draftStore.getInterruptedDraft();

    if (draft?.href === formHref) {
      form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
      draftStore
        .clearDraft()
        .finally(() => attachFiles(recoverFiles))
        .catch(logError);
    }
  });

  useEffect(() => suspendCleanup(), [suspendCleanup]);
  useEffect(() => restoreInterruptedDraft(), []);

  return {
    isBusy,
    progress,
    failure,
    openSource: (source) => void attachFiles(() => pickFilesWithDraft(source)),
  };
}
