export { CardsPage as default } from '@/components/wallet/cards-page';
