export { linkToOpen as redirectSystemPath } from '@/platform/incoming-links';
