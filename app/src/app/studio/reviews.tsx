import { gated } from '@/features/navigation/role-gate';
import { MyReviewsScreen } from '@/features/reviews/my-reviews-screen';

export default gated('provider', MyReviewsScreen);
