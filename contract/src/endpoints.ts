import { accountsEndpoints } from './accounts/endpoints';
import { authEndpoints } from './auth/endpoints';
import { availabilityEndpoints } from './availability/endpoints';
import { blocksEndpoints } from './blocks/endpoints';
import { bookingsEndpoints } from './bookings/endpoints';
import { calendarEndpoints } from './calendar/endpoints';
import { chatEndpoints } from './chat/endpoints';
import { clientsEndpoints } from './clients/endpoints';
import { curationEndpoints } from './curation/endpoints';
import { dashboardEndpoints } from './dashboard/endpoints';
import { discoveryEndpoints } from './discovery/endpoints';
import { favouritesEndpoints } from './favourites/endpoints';
import { notificationsEndpoints } from './notifications/endpoints';
import { photosEndpoints } from './photos/endpoints';
import { placesEndpoints } from './places/endpoints';
import { portfolioEndpoints } from './portfolio/endpoints';
import { privacyEndpoints } from './privacy/endpoints';
import { providersEndpoints } from './providers/endpoints';
import { reviewsEndpoints } from './reviews/endpoints';
import { servicesEndpoints } from './services/endpoints';
import { systemEndpoints } from './system/endpoints';
import { waitlistEndpoints } from './waitlist/endpoints';

/** The whole API. */
export const endpoints = {
  ...systemEndpoints,
  ...authEndpoints,
  ...accountsEndpoints,
  ...placesEndpoints,
  ...photosEndpoints,
  ...notificationsEndpoints,
  ...providersEndpoints,
  ...servicesEndpoints,
  ...availabilityEndpoints,
  ...bookingsEndpoints,
  ...waitlistEndpoints,
  ...calendarEndpoints,
  ...reviewsEndpoints,
  ...portfolioEndpoints,
  ...chatEndpoints,
  ...blocksEndpoints,
  ...clientsEndpoints,
  ...favouritesEndpoints,
  ...discoveryEndpoints,
  ...dashboardEndpoints,
  ...curationEndpoints,
  ...privacyEndpoints,
} as const;

export type Endpoints = typeof endpoints;
