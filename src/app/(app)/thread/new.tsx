export { NewQuestionScreen as default } from '@/features/support/NewQuestionScreen';
