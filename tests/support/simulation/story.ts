import { strokeElement } from '../board';
import { SimulatedDevice } from './device';
import { SimulatedServer } from './server';
import { inWorld } from './world';

/** A test's body, run in a world with one board on which each new device may change everything. */
export const story =
  (tell) =>
  (...row) =>
    inWorld(1, (world) => {
      const server = new SimulatedServer(world);
      const deviceOf = (uid) => {
        server.admit(uid, 'all');
        return new SimulatedDevice(server, uid);
      };
      return tell({ world, server, deviceOf }, ...row);
    });

export function draw(board, count = 1) {
  const stroke = () => strokeElement({ id: board.newId(), authorId: board.authorId });
  const strokes = Array.from({ length: count }, stroke);
  board.commit(strokes);
  return strokes[0];
}
