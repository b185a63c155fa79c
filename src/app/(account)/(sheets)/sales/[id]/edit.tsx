export { EditSaleScreen as default } from '@/screens/sales/form/sale-form-screen';
