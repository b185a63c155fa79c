export { GenesScreen as default } from '@/screens/genetics/genes-screen';
