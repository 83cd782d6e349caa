export { PasswordPage as default } from '@/components/account/password-page';
