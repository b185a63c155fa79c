export { LabelsScreen as default } from '@/screens/labels/labels-screen';
