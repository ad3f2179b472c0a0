export { SignIn as default } from '@/components/signIn/SignIn';
