export { SignInPage as default } from '@/components/session/sign-in-page';
