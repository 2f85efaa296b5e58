import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { hexColor, HIGHLIGHTS, INKS, SHAPES, type Camera } from '@/domain/board';

/** Widths of ink, heights of text, and the eraser's width on screen, from fine to broad. */
export const SIZES = {
  pen: [2, 3, 5, 9],
  highlighter: [12, 20, 30, 44],
  shape: [2, 3, 5, 9],
  text: [16, 24, 36, 56],
  eraser: [8, 20, 40, 72],
} as const;

export type StyledTool = keyof typeof SIZES;

export const drawsInColor = (tool: string): tool is Exclude<StyledTool, 'eraser'> =>
  tool in SIZES && tool !== 'eraser';

const style = (color: string, size: number) =>
  z.object({ color: hexColor, size: z.number().min(1).max(100) }).catch({ color, size });

const placeSchema = z.object({ id: z.string(), x: z.number(), y: z.number(), zoom: z.number() });

/** Whatever is missing or damaged in storage falls back to its default. */
const preferencesSchema = z.object({
  pen: style(INKS.black, SIZES.pen[1]),
  highlighter: style(HIGHLIGHTS.yellow, SIZES.highlighter[1]),
  shape: style(INKS.black, SIZES.shape[1]),
  text: style(INKS.black, SIZES.text[1]),
  eraser: style(INKS.grey, SIZES.eraser[1]),
  shapeName: z.enum(SHAPES).catch('rectangle'),
  erasing: z.enum(['strokes', 'parts']).catch('strokes'),
  selecting: z.enum(['box', 'lasso']).catch('box'),
  /** Until the person chooses, it turns itself on for a board once a stylus is used there. */
  stylusOnly: z.boolean().nullable().catch(null),
  /** Where each recent board was left, newest first. */
  places: z.array(placeSchema).catch([]),
});

const storage = createJSONStorage(() => ({
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // On a full device a choice still holds until the app closes, and the board gives the warning.
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(() => undefined),
}));

export const usePreferences = create(
  persist(() => preferencesSchema.parse({}), {
    name: 'editor',
    storage,
    merge: (stored, current) => preferencesSchema.catch(current).parse(stored),
  }),
);

export function restyle(tool: StyledTool, change: { color: string } | { size: number }): void {
  usePreferences.setState((state) => ({ [tool]: { ...state[tool], ...change } }));
}

const REMEMBERED_PLACES = 60;

export function rememberPlace(id: string, camera: Camera): void {
  const others = usePreferences.getState().places.filter((place) => place.id !== id);
  usePreferences.setState({ places: [{ id, ...camera }, ...others].slice(0, REMEMBERED_PLACES) });
}

export const rememberedPlace = (id: string): Camera | undefined =>
  usePreferences.getState().places.find((place) => place.id === id);
