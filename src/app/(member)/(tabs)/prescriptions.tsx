export { PrescriptionsPage as default } from '@/components/prescriptions/prescriptions-page';
