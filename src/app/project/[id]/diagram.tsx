export { DiagramSection as default } from '@/features/diagram/routes';
