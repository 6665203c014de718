export { NewReminderScreen as default } from '@/features/reminderForm/NewReminderScreen';
