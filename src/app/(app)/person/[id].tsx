export { EditPersonScreen as default } from '@/features/person/EditPersonScreen';
