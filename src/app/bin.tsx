import { lazyComponent } from '@/features/shared/lazyComponent';

export default lazyComponent(async () => (await import('@/features/backup/BinScreen')).BinScreen);
