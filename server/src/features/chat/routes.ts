import { chatEndpoints as endpoints } from '@tresse/contract/chat/endpoints';
import { HOUR, MINUTE } from '@tresse/contract/durations';

import { route, type Route } from '../../platform/http/route';
import { openThread } from './open-thread';
import { countUnreadThreads, getThread, listMessages, listThreads } from './queries';
import { readThread } from './read-thread';
import { sendMessage } from './send-message';

export const chatRoutes: Route[] = [
  route(endpoints.openThread, openThread, { limit: { points: 200, per: HOUR } }),
  route(endpoints.listThreads, listThreads),
  route(endpoints.countUnreadThreads, countUnreadThreads),
  route(endpoints.getThread, getThread),
  route(endpoints.listMessages, listMessages),
  route(endpoints.sendMessage, sendMessage, { limit: { points: 120, per: MINUTE } }),
  route(endpoints.readThread, readThread),
];
