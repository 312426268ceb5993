import type { Point } from '@tresse/contract/places/distance';
import type { ReactNode } from 'react';

import type { Bounds } from './geometry';

export interface MapMarker extends Point {
  key: string;
  label: string;
  view: ReactNode;
  /** Drawn above the others. */
  raised?: boolean;
  onPress?: () => void;
}

export interface Viewport {
  centre: Point;
  /** The world is 512 × 2^zoom points wide. */
  zoom: number;
}

export interface MapProps {
  label: string;
  /** The map moves to show this whenever it is a new array. */
  frame: Bounds;
  markers: MapMarker[];
  ring?: Point & { km: number };
  /** While a panel this high lies over its bottom edge, the map moves the point out from under it. */
  uncover?: Point & { panelHeight: number };
  onPress?: (point: Point) => void;
  onViewportChange?: (viewport: Viewport) => void;
}
