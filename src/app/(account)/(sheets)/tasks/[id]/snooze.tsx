export { SnoozeScreen as default } from '@/screens/task-form/snooze-screen';
