export { EmailSignInScreen as default } from '@/components/auth/EmailSignInScreen';
