export { deferLink as redirectSystemPath } from '@/state/pending-link';
