import * as z from 'zod';
import { optionalText, requiredText } from '../fields';

export const equationSchema = z.object({ type: z.literal('equation'), latex: requiredText(1500) });

const axisEnd = requiredText(30);

export const graphSchema = z.object({
  type: z.literal('graph'),
  /** Separated by semicolons. With none, the axes are blank. */
  formulas: optionalText(600),
  xFrom: axisEnd,
  xTo: axisEnd,
  yFrom: axisEnd,
  yTo: axisEnd,
});

const sourceSchema = z.discriminatedUnion('type', [equationSchema, graphSchema]);

export type EquationSource = z.infer<typeof equationSchema>;
export type GraphSource = z.infer<typeof graphSchema>;
/** What was typed, which a figure keeps as JSON so that it can be edited. */
export type MathsSource = z.infer<typeof sourceSchema>;

/** Null for a figure whose source this version cannot edit. */
export function readSource(json: string): MathsSource | null {
  try {
    return sourceSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
