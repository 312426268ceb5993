import { CalendarScreen } from '@/features/calendar/calendar-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', CalendarScreen);
