export { MedicineListPage as default } from '@/components/medicines/medicine-list-page';
