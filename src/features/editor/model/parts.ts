import { createStore } from 'zustand';
import type { BoardParts, Entries } from '../extension';

/** What each extension offers now, by its place in the list. */
type PartsByPlace = Record<number, BoardParts>;

export const createPartsStore = () => createStore<PartsByPlace>(() => ({}));

export const present = <Entry extends object>(entries: Entries<Entry> = []): Entry[] =>
  entries.filter((entry): entry is Entry => Boolean(entry));

export const gather = <Entry extends object>(
  parts: PartsByPlace,
  pick: (part: BoardParts) => Entries<Entry> | undefined,
): Entry[] => Object.values(parts).flatMap((part) => present(pick(part)));
