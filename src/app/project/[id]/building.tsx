export { BuildingScreen as default } from '@/features/building/BuildingScreen';
