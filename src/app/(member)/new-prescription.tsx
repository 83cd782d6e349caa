export { NewPrescriptionPage as default } from '@/components/new-prescription/new-prescription-page';
