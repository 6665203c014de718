import { useAccount } from '@/data/account/useAccount';

export function useIsConsultant(): boolean {
  return useAccount().role === 'consultant';
}
