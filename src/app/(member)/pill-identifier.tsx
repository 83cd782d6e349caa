export { PillIdentifierPage as default } from '@/components/pills/pill-identifier-page';
