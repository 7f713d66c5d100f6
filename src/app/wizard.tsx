export { NewProjectWizard as default } from '@/features/wizard/NewProjectWizard';
