export { CompareScreen as default } from '@/features/quotes/Compare';
