export { RepliesScreen as default } from '@/components/stream/RepliesScreen';
