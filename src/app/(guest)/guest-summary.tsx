export { GuestSummaryPage as default } from '@/components/guest/guest-summary-page';
