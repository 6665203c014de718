export { ImportScreen as default } from '@/features/staffImport/ImportScreen';
