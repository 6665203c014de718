export { AccountDeletionScreen as default } from '@/features/accountDeletion/AccountDeletionScreen';
