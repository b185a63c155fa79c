export { AdjustmentFormScreen as default } from '@/screens/inventory/adjustment-form-screen';
