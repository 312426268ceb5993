import { gated } from '@/features/navigation/role-gate';
import { BookingReviewScreen } from '@/features/reviews/booking-review-screen';

export default gated('client', BookingReviewScreen);
