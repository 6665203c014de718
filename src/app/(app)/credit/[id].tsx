export { EditCreditScreen as default } from '@/features/credits/EditCreditScreen';
