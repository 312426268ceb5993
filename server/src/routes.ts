import { accountsRoutes } from './features/accounts/routes';
import { authRoutes } from './features/auth/routes';
import { availabilityRoutes } from './features/availability/routes';
import { blocksRoutes } from './features/blocks/routes';
import { bookingsRoutes } from './features/bookings/routes';
import { calendarRoutes } from './features/calendar/routes';
import { chatRoutes } from './features/chat/routes';
import { clientsRoutes } from './features/clients/routes';
import { curationRoutes } from './features/curation/routes';
import { dashboardRoutes } from './features/dashboard/routes';
import { discoveryRoutes } from './features/discovery/routes';
import { favouritesRoutes } from './features/favourites/routes';
import { notificationsRoutes } from './features/notifications/routes';
import { photosRoutes } from './features/photos/routes';
import { placesRoutes } from './features/places/routes';
import { portfolioRoutes } from './features/portfolio/routes';
import { privacyRoutes } from './features/privacy/routes';
import { providersRoutes } from './features/providers/routes';
import { reviewsRoutes } from './features/reviews/routes';
import { servicesRoutes } from './features/services/routes';
import { systemRoutes } from './features/system/routes';
import { waitlistRoutes } from './features/waitlist/routes';
import type { Route } from './platform/http/route';

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...accountsRoutes,
  ...placesRoutes,
  ...photosRoutes,
  ...notificationsRoutes,
  ...providersRoutes,
  ...servicesRoutes,
  ...availabilityRoutes,
  ...bookingsRoutes,
  ...waitlistRoutes,
  ...calendarRoutes,
  ...reviewsRoutes,
  ...portfolioRoutes,
  ...chatRoutes,
  ...blocksRoutes,
  ...clientsRoutes,
  ...favouritesRoutes,
  ...discoveryRoutes,
  ...dashboardRoutes,
  ...curationRoutes,
  ...privacyRoutes,
];
