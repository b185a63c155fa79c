export { ClutchesScreen as default } from '@/screens/breeding/clutches/clutches-screen';
