export { TodayLayout as default } from '@/navigation/today-layout';
