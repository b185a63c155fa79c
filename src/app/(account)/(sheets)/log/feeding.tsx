export { FeedingScreen as default } from '@/screens/care/feeding-screen';
