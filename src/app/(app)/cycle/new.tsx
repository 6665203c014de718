export { NewCycleScreen as default } from '@/features/cycle/NewCycleScreen';
