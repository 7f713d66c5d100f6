export { ProjectLayout as default } from '@/features/project/ProjectLayout';
