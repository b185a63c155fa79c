export { SaleScreen as default } from '@/screens/sales/detail/sale-screen';
