export { DeleteAccountScreen as default } from '@/features/privacy/delete-account-screen';
