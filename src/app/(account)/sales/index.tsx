export { SalesScreen as default } from '@/screens/sales/list/sales-screen';
