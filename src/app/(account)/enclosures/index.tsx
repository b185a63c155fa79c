export { EnclosuresScreen as default } from '@/screens/enclosures/enclosures-screen';
