export { InteractionsPage as default } from '@/components/interactions/interactions-page';
