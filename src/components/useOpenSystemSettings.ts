import { useServices } from '@/platform/ServicesContext';

import { useErrorToast } from './useErrorToast';

export function useOpenSystemSettings(): () => Promise<void> {
  const { openSystemSettings } = useServices();
  const showErrorToast = useErrorToast();

  return () => openSystemSettings().catch(showErrorToast);
}
