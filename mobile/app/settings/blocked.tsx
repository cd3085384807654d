export { BlockedScreen as default } from '@/components/profile/BlockedScreen';
