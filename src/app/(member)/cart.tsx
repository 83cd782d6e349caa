export { CartPage as default } from '@/components/orders/cart-page';
