export { LegalScreen as default } from '@/features/privacy/legal-screen';
