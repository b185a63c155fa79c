export { PlanDetailScreen as default } from '@/screens/breeding/plans/plan-detail-screen';
