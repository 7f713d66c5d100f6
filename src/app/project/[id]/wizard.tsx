export { RevisitWizard as default } from '@/features/wizard/RevisitWizard';
