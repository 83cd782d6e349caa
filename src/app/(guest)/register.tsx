export { RegisterPage as default } from '@/components/session/register-page';
