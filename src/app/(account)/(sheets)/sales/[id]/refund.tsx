export { RefundScreen as default } from '@/screens/sales/form/refund-screen';
