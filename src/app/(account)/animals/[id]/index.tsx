export { AnimalDetailScreen as default } from '@/screens/animal-detail/animal-detail-screen';
