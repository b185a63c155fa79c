export { BatchFeedingScreen as default } from '@/screens/batch-feeding/batch-feeding-screen';
