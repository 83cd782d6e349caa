export { ResetPasswordPage as default } from '@/components/reset-password/reset-password-page';
