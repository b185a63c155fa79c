export { NewSaleScreen as default } from '@/screens/sales/form/sale-form-screen';
