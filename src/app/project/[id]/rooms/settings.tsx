export { EmitterSettingsScreen as default } from '@/features/rooms/EmitterSettingsScreen';
