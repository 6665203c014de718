export { NewPersonScreen as default } from '@/features/person/NewPersonScreen';
