import * as v from 'valibot';

import { Photo } from '../photos/schemas';
import { Id, Skill } from '../primitives';

export const PortfolioItem = v.object({
  id: Id,
  photo: Photo,
  caption: v.string(),
  skill: Skill,
  /** The service that "Book this look" opens. */
  serviceId: v.nullable(Id),
});
export type PortfolioItem = v.InferOutput<typeof PortfolioItem>;
