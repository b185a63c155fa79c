export { HatchScreen as default } from '@/screens/breeding/clutches/hatch-screen';
