export { QuickRefillPage as default } from '@/components/guest/quick-refill-page';
