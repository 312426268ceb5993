import { HOUR } from '@tresse/contract/durations';
import { endpoints } from '@tresse/contract/endpoints';

import { route, type Route } from '../../platform/http/route';
import { servePhoto } from './serve';
import { addPhoto } from './upload';

export const photosRoutes: Route[] = [
  route(endpoints.uploadPhoto, (call) => addPhoto(call, call.file.bytes), {
    limit: { points: 300, per: HOUR },
    tooLarge: 'picture_too_large',
  }),
  route(endpoints.getPhoto, servePhoto),
];
