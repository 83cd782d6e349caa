export { PrescriptionPage as default } from '@/components/prescriptions/prescription-page';
