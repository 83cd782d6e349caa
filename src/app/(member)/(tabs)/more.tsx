export { MorePage as default } from '@/components/more/more-page';
