export { RackScreen as default } from '@/screens/enclosures/rack-screen';
