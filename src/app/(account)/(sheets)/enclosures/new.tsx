export { NewEnclosureScreen as default } from '@/screens/enclosures/enclosure-form-screen';
