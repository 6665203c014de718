import type { KeyValueStorage } from '@/platform/keyValueStorage';

const STORAGE_KEY = 'formDraft';

export interface FormDraft {
  /** The route that opens the form. */
  href: string;
  values: object;
}

/** Holds a form's values while a picker is open, because Android may end the app meanwhile. */
export interface FormDraftStore {
  saveDraft: (draft: FormDraft) => Promise<void>;
  clearDraft: () => Promise<void>;
  /** Returns the draft that the previous run of the app left, until `clearDraft` is called. */
  getInterruptedDraft: () => FormDraft | undefined;
}

export async function loadFormDraftStore(storage: KeyValueStorage): Promise<FormDraftStore> {
  const storedDraft = await storage.getItem(STORAGE_KEY);
  let interruptedDraft = storedDraft ? (JSON.parse(storedDraft) as FormDraft) : undefined;

  // A draft is offered once, so one whose record is gone cannot come back at every launch.
  if (interruptedDraft) {
    await storage.removeItems([STORAGE_KEY]);
  }

  return {
    saveDraft: (draft) => storage.setItem(STORAGE_KEY, JSON.stringify(draft)),
    clearDraft: () => {
      interruptedDraft = undefined;

      return storage.removeItems([STORAGE_KEY]);
    },
    getInterruptedDraft: () => interruptedDraft,
  };
}
