export { NewPlanScreen as default } from '@/screens/breeding/plans/plan-form-screen';
