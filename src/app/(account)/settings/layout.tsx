export { LayoutScreen as default } from '@/screens/settings/layout-screen';
