export interface VideoQuality {
  maxBitrate: number;
  maxFramerate: number;
  scaleResolutionDownBy: number;
}

const FOR_TWO = { maxBitrate: 600_000, maxFramerate: 24, scaleResolutionDownBy: 1 };
const FOR_FOUR = { maxBitrate: 250_000, maxFramerate: 15, scaleResolutionDownBy: 2 };
const FOR_MORE = { maxBitrate: 150_000, maxFramerate: 12, scaleResolutionDownBy: 2.5 };

/** In a mesh each stream is encoded and uploaded on its own, so more people get less each. */
export function videoQualityFor(people: number): VideoQuality {
  if (people <= 2) return FOR_TWO;
  return people <= 4 ? FOR_FOUR : FOR_MORE;
}

export interface LinkSample {
  /** The share of our packets that the other end reports lost. */
  loss: number;
  /** What the link is estimated to carry, in bits a second. */
  capacity: number;
}

export const SAMPLES_TO_JUDGE = 3;

const MOST_LOSS = 0.15;
const LEAST_CAPACITY = 60_000;
const RECOVERY = 1.1;

/** One bad moment is not a weak link, and neither is a narrow one that is widening. */
export function isWeakLink(samples: readonly LinkSample[]): boolean {
  const [first] = samples;
  if (!first || samples.length < SAMPLES_TO_JUDGE) return false;
  const enough = Math.min(LEAST_CAPACITY, first.capacity * RECOVERY);
  return (
    samples.every(({ loss }) => loss > MOST_LOSS) ||
    samples.every(({ capacity }) => capacity < enough)
  );
}
