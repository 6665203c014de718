export { NewCreditScreen as default } from '@/features/credits/NewCreditScreen';
