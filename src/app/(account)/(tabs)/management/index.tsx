export { ManagementScreen as default } from '@/screens/management/management-screen';
