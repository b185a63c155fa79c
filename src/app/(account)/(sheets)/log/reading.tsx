export { ReadingFormScreen as default } from '@/screens/enclosures/reading-form-screen';
