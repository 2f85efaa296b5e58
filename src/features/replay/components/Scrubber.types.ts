export interface ScrubberProps {
  label: string;
  /** The position in words, for screen readers. */
  valueText: string;
  position: number;
  total: number;
  onSeek: (position: number) => void;
}
