export { ClutchDetailScreen as default } from '@/screens/breeding/clutches/clutch-detail-screen';
