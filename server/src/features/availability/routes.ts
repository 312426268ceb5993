import { availabilityEndpoints as endpoints } from '@tresse/contract/availability/endpoints';

import { route, type Route } from '../../platform/http/route';
import { addExtraHours, readHours, removeExtraHours, saveHours } from './hours';
import { listSlots } from './slots';
import { addTimeOff, changeTimeOff, listTimeOff, removeTimeOff } from './time-off';

export const availabilityRoutes: Route[] = [
  route(endpoints.getSlots, listSlots),
  route(endpoints.getHours, readHours),
  route(endpoints.saveHours, saveHours),
  route(endpoints.addExtraHours, addExtraHours),
  route(endpoints.removeExtraHours, removeExtraHours),
  route(endpoints.listTimeOff, listTimeOff),
  route(endpoints.addTimeOff, addTimeOff),
  route(endpoints.changeTimeOff, changeTimeOff),
  route(endpoints.removeTimeOff, removeTimeOff),
];
