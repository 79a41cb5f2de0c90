export { ReferralLinkScreen as default } from '@/components/onboarding/ReferralLinkScreen';
