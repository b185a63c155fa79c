export { TaskListScreen as default } from '@/screens/schedule/task-list-screen';
