export { EditItemScreen as default } from '@/screens/inventory/item-form-screen';
