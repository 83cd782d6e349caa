export { OrderPage as default } from '@/components/orders/order-page';
