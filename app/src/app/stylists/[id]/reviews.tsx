export { StylistReviewsScreen as default } from '@/features/reviews/stylist-reviews-screen';
