export { FlatScreen as default } from '@/features/rooms/FlatScreen';
