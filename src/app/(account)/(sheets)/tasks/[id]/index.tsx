export { EditTaskScreen as default } from '@/screens/task-form/edit-task-screen';
