import { lazyComponent } from '@/features/shared/lazyComponent';

export default lazyComponent(async () => (await import('@/features/equipment/PlantScreen')).PlantScreen);
