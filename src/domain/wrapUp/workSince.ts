import { boundsOf, byStacking, isPicture, type BoardElement, type Scene } from '../board';

/** What was done on a board from a moment on, with each page that it touches whole. Bottom first. */
export function workSince(scene: Scene, since: Date): BoardElement[] {
  const fresh = [...scene.all()].filter(
    ({ kind, updatedAt }) => kind !== 'paper' && updatedAt >= since.getTime(),
  );
  const around = (element: BoardElement) => scene.search(boundsOf(element));
  const pages = new Set(fresh.flatMap((element) => around(element).filter(isPicture)));
  return [...new Set([...fresh, ...[...pages].flatMap(around)])].sort(byStacking);
}
