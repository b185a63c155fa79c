export { ViewerScreen as default } from '@/screens/photos/viewer-screen';
