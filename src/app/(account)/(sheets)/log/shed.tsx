export { ShedScreen as default } from '@/screens/care/shed-screen';
