export { EditEnclosureScreen as default } from '@/screens/enclosures/enclosure-form-screen';
