import type { BookingDetail } from '@tresse/contract/bookings/schemas';

export type SheetName = 'cancel' | 'amend' | 'amount' | 'dispute';

export interface VisitProps {
  booking: BookingDetail;
  onOpen: (sheet: SheetName) => void;
}
