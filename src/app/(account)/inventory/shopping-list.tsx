export { ShoppingListScreen as default } from '@/screens/inventory/shopping-list-screen';
