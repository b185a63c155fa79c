export { GalleryScreen as default } from '@/screens/photos/gallery-screen';
