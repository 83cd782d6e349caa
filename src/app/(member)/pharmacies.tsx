export { PharmacyFinderPage as default } from '@/components/pharmacies/pharmacy-finder-page';
