export { PartsScreen as default } from '@/features/parts/PartsScreen';
