export { FullScreenDiagram as default } from '@/features/diagram/routes';
