export { PlansScreen as default } from '@/screens/breeding/plans/plans-screen';
