import { FeedScreen } from '@/features/calendar/feed-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', FeedScreen);
