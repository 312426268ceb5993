export { LinkScreen as default } from '@/features/auth/link-screen';
