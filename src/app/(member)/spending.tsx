export { SpendingPage as default } from '@/components/history/spending-page';
