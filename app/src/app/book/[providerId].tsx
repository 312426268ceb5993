export { BookingFlowScreen as default } from '@/features/booking-flow/booking-flow';
