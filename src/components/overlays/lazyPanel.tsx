import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { loadOnce } from '@/services/loadOnce';
import { showError } from '@/state/toast';

/** A panel whose code is fetched when it first opens. If that fails, it says so and closes. */
export function lazyPanel<Props extends { onClose: () => void }>(
  download: () => Promise<ComponentType<Props>>,
) {
  const load = loadOnce(download);
  let known: { Panel?: ComponentType<Props> } = {};

  return function LazyPanel(props: Props) {
    const [{ Panel }, setKnown] = useState(known);
    const giveUp = useEffectEvent((error: unknown) => {
      showError(error);
      props.onClose();
    });
    useEffect(() => {
      if (!Panel) load().then((panel) => setKnown((known = { Panel: panel })), giveUp);
    }, [Panel]);
    return Panel && <Panel {...props} />;
  };
}
