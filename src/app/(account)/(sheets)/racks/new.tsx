export { RackFormScreen as default } from '@/screens/enclosures/rack-form-screen';
