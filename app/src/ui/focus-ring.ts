import { space } from './tokens';

/** For a control at an edge, which would cut off the keyboard's ring around it. */
export const RING_INSIDE = { outlineOffset: -space.xs };

/** For what fills such a control, and would cover the ring. */
export const UNDER_RING = { zIndex: -1 };
