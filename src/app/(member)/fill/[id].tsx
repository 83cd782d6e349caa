export { FillPage as default } from '@/components/history/fill-page';
