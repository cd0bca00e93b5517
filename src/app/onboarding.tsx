export { Onboarding as default } from '@/components/profile/onboarding/Onboarding';
