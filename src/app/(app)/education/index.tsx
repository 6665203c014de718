export { EducationScreen as default } from '@/features/education/EducationScreen';
