export { OnboardingScreen as default } from '../../../features/captain/onboarding-screen.tsx';
