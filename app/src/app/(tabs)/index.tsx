export { DiscoverScreen as default } from '@/features/discovery/discover-screen';
