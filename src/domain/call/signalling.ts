import * as z from 'zod';
import { instant } from '../fields';
import { boardPath } from '../sharing/board';

export const callersPath = (boardId: string) => `${boardPath(boardId)}/callers`;
export const signalsPath = (boardId: string) => `${boardPath(boardId)}/signals`;

/** `boards/{boardId}/callers/{uid}`. One a person, so rejoining can never make a second tile. */
export const callerSchema = z.object({
  id: z.string(),
  /** New at each join. */
  session: z.string(),
  joinedAt: instant,
  /** A teacher's only: how many times they have muted each session. */
  mutes: z.record(z.string(), z.number()).catch({}),
});

export const MOST_CANDIDATES = 60;

/** All that one end has to say of a link so far, so a reader that missed some needs only the last. */
const signalSchema = z.object({
  /** The sessions of both ends. */
  pair: z.string(),
  /** Chosen by the end that offers. */
  linkId: z.string(),
  /** Goes up with each ICE restart. */
  round: z.int(),
  sdp: z.string(),
  candidates: z
    .array(
      z.object({
        candidate: z.string(),
        sdpMid: z.string().nullable(),
        sdpMLineIndex: z.int().nullable(),
      }),
    )
    .max(MOST_CANDIDATES),
});

/** What the two ends tell each other directly, since it changes too often to pay Firestore for. */
export const peerNoteSchema = z.object({
  microphone: z.boolean(),
  speaking: z.boolean(),
  /** `paused` is for the sake of the sound, on a weak link. */
  video: z.enum(['on', 'off', 'paused']),
  wantsVideo: z.boolean(),
});

/** Null for anything but valid JSON of the right shape, as it comes from another participant. */
export function parseMessage<Message>(schema: z.ZodType<Message>, json: string): Message | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** `boards/{boardId}/signals/{from}~{to}`, written by its sender and read by its addressee. */
export const signalRowSchema = z.object({
  from: z.string(),
  body: z.string().transform((json) => parseMessage(signalSchema, json)),
});

export type Caller = z.infer<typeof callerSchema>;
export type Signal = z.infer<typeof signalSchema>;
export type PeerNote = z.infer<typeof peerNoteSchema>;
