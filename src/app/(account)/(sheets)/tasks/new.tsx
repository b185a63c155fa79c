export { NewTaskScreen as default } from '@/screens/task-form/new-task-screen';
