export { BatchWeighingScreen as default } from '@/screens/batch-weighing/batch-weighing-screen';
