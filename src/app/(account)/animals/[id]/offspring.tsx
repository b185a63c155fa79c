export { OffspringScreen as default } from '@/screens/lineage/offspring-screen';
