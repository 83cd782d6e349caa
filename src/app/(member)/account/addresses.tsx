export { AddressesPage as default } from '@/components/wallet/addresses-page';
