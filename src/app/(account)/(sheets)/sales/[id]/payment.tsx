export { PaymentScreen as default } from '@/screens/sales/form/payment-screen';
