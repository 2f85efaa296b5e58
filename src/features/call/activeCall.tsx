// All that a board needs only once its call has been opened.
import type { ComponentProps } from 'react';
import { CallPanel } from './components/CallPanel';
import type { CallProps } from './components/callProps';
import { DeviceBanner } from './components/DeviceBanner';
import { Movable } from './components/Movable';
import { NoRouteBanner } from './components/NoRouteBanner';
import { Preview } from './components/Preview';

export { startCall } from '@/state/machines/call';

export function Banners({ board, session }: CallProps) {
  return (
    <>
      <DeviceBanner session={session} />
      <NoRouteBanner board={board} session={session} />
    </>
  );
}

export function Overlay(props: ComponentProps<typeof CallPanel> & ComponentProps<typeof Preview>) {
  const Content = props.call.stage === 'joined' ? CallPanel : Preview;
  return (
    <Movable>
      <Content {...props} />
    </Movable>
  );
}
