import { Frame } from '@/app/Frame';
import { Navigation } from '@/app/Navigation';
import { SessionGate } from '@/app/SessionGate';
import { CaptureStage } from '@/components/CaptureStage';
import { WebAppUpdates } from '@/features/updates';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/createServices';
import { EngineViews } from '@/services/engine/EngineViews';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <Frame>
        <SessionGate>
          <Navigation />
        </SessionGate>
        <WebAppUpdates />
        <EngineViews />
        <CaptureStage />
      </Frame>
    </ServicesContext>
  );
}
