import type { ImportError } from '@/domain/importPlan';

/** Finds an error that must be settled before any row can be previewed. */
export function findFileError(errors: readonly ImportError[]): ImportError | undefined {
  return errors.find(
    ({ code, row }) => row === undefined || code === 'unclosed_quote' || code === 'ambiguous_date',
  );
}
