export { HealthScreen as default } from '@/screens/care/health-screen';
