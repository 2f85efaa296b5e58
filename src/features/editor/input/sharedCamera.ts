import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { Camera } from '@/domain/board';
import type { Viewport } from '../model/viewport';

export interface SharedCamera {
  camera: SharedValue<Camera>;
  /** Makes a change that the UI thread has made already, and by now has moved on from. */
  withoutEcho(change: () => void): void;
}

function share(view: Viewport): SharedCamera {
  const camera = makeMutable(view.camera.getState());
  let isEcho = false;
  view.camera.subscribe((moved) => isEcho || camera.set({ ...moved }));
  return {
    camera,
    withoutEcho(change) {
      isEcho = true;
      try {
        change();
      } finally {
        isEcho = false;
      }
    },
  };
}

const shared = new WeakMap<Viewport, SharedCamera>();

/** The UI thread's copy of a view's camera, which gestures move without waiting for JavaScript. */
export function sharedCameraOf(view: Viewport): SharedCamera {
  const found = shared.get(view) ?? share(view);
  shared.set(view, found);
  return found;
}
