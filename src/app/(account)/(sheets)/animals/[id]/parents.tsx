export { ParentsScreen as default } from '@/screens/lineage/parents-screen';
