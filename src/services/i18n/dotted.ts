/** The parts that there are, as one line: "Maths · 60 min". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
