export { AreaLayout as default } from '@/navigation/area-layout';
