export { NewItemScreen as default } from '@/screens/inventory/item-form-screen';
