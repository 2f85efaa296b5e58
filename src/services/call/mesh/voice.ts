import { platform } from '../platform';
import type { Devices } from '../transport';

const READ_EVERY_MS = 120;
const SPEECH_LEVEL = 0.06;
/** Bridges the pauses between words. */
const SPEECH_LINGERS_MS = 1200;

/** Reports a microphone's level, and whether it is hearing speech, until stopped. */
export function watchVoice(
  track: MediaStreamTrack,
  report: (voice: Pick<Devices, 'level' | 'speaking'>) => void,
) {
  const meter = platform.meter(track);
  let heardAt = 0;
  let stopped = false;
  const timer = setInterval(async () => {
    const level = await meter.read().catch(() => 0);
    if (level > SPEECH_LEVEL) heardAt = Date.now();
    if (!stopped) report({ level, speaking: Date.now() - heardAt < SPEECH_LINGERS_MS });
  }, READ_EVERY_MS);

  return () => {
    stopped = true;
    clearInterval(timer);
    meter.close();
    report({ level: 0, speaking: false });
  };
}
