export { WeightScreen as default } from '@/screens/care/weight-screen';
