export { ItemDetailScreen as default } from '@/screens/inventory/item-detail-screen';
