import type { ReactNode } from 'react';
import type { Point } from '../../domain/geometry';
import type { GraphController } from './GraphController';

export interface SurfaceProps {
  controller: GraphController;
  /** Measured from the top left. */
  onTap: (at: Point) => void;
  children: ReactNode;
}
