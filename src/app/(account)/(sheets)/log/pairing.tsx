export { EventFormScreen as default } from '@/screens/breeding/plans/event-form-screen';
