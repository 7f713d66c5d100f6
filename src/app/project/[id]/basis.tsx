export { ProjectBasisScreen as default } from '@/features/basis/ProjectBasisScreen';
