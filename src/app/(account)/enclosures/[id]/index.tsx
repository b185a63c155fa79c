export { EnclosureDetailScreen as default } from '@/screens/enclosures/enclosure-detail-screen';
