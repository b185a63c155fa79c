export { EditClutchScreen as default } from '@/screens/breeding/clutches/edit-clutch-screen';
