export { BinRoute as default } from '@/features/backup/BinRoute';
