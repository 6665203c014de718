export { EditReminderScreen as default } from '@/features/reminderForm/EditReminderScreen';
