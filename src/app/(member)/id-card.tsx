export { IdCardPage as default } from '@/components/id-card/id-card-page';
