export { WelcomePage as default } from '@/components/welcome/welcome-page';
