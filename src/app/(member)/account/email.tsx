export { EmailPage as default } from '@/components/account/email-page';
