export { EditEducationScreen as default } from '@/features/education/EditEducationScreen';
