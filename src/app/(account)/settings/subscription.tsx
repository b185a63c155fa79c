export { SubscriptionScreen as default } from '@/screens/subscription/subscription-screen';
