export { NewEducationScreen as default } from '@/features/education/NewEducationScreen';
