export { PlantScreen as default } from '@/features/equipment/PlantScreen';
