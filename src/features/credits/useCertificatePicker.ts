import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@/components/attachments/useAttachmentPicker';
import { useToday } from '@/data/useToday';
import type { CreditEntry } from '@/domain/models';

import type { CreditFormControls } from './creditFormValues';

const MAX_PHOTO_COUNT = 50;

/** For a new entry, the user can pick several photos. The others wait in `queuedFileUris`. */
export function useCertificatePicker(
  form: CreditFormControls,
  personId: string,
  entry: CreditEntry | undefined,
): AttachmentPicker {
  const today = useToday();

  return useAttachmentPicker({
    form,
    formHref: entry ? `/credit/${entry.id}` : `/credit/new?personId=${personId}`,
    maxPhotoCount: entry ? 1 : MAX_PHOTO_COUNT,
    onPick: (fileUri, otherFileUris) => {
      const queuedFileUris = [...otherFileUris, ...form.getValues('queuedFileUris')];

      form.setValue('certificateUri', fileUri, { shouldDirty: true });
      form.setValue('queuedFileUris', queuedFileUris, { shouldDirty: true });

      // Today is a poor default for the first of several old certificates.
      if (otherFileUris.length > 0 && form.getValues('completedOn') === today) {
        form.setValue('completedOn', '');
      }
    },
  });
}
