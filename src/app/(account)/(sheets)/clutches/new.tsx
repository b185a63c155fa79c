export { NewClutchScreen as default } from '@/screens/breeding/clutches/new-clutch-screen';
