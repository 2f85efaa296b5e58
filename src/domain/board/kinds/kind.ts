import type { Drawn, Viewpoint } from '../drawing';
import type { Box, Transform } from '../geometry';
import type { Polyline } from '../polyline';

/** The part of an element that decides how it looks. */
export interface Look<Data> {
  data: Data;
  color: string;
  width: number;
}

/** All that the board needs to know about one kind of element. */
export interface Kind<Data> {
  bounds(look: Look<Data>): Box;
  transform(look: Look<Data>, by: Transform): { data: Data; width?: number };
  draw(look: Look<Data>, from: Viewpoint): Drawn[];
  /** The centre lines of its ink. Without them, all of its bounds can be touched. */
  lines?(look: Look<Data>): Polyline[];
}
