import { useSyncExternalStore } from "react";

export interface ToastMessage {
  text: string;
  tone?: "good" | "danger" | "neutral";
  /** Such as Undo. */
  action?: { label: string; onPress(): unknown };
}

export interface Question {
  title: string;
  text?: string;
  /** Says the effect: "Cancel booking". */
  confirmLabel: string;
  keepLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: ToastMessage | null;
  question: (Question & { answer(isYes: boolean): void }) | null;
  /** The app and each open sheet. Only the last can draw above everything. */
  hosts: string[];
  /** How much of the screen's foot a page needs to stay uncovered. */
  footHeight: number;
}

const toastMs = 4000;
const longToastMs = 8000;
const watchers = new Set<() => void>();
let state: OverlayState = { toast: null, question: null, hosts: [], footHeight: 0 };
let toastTimer: ReturnType<typeof setTimeout> | undefined;

function change(changes: Partial<OverlayState>): void {
  state = { ...state, ...changes };
  watchers.forEach((notify) => notify());
}

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export function useOverlayState(): OverlayState {
  return useSyncExternalStore(watch, () => state);
}

export function addOverlayHost(id: string): () => void {
  change({ hosts: [...state.hosts, id] });
  return () => change({ hosts: state.hosts.filter((host) => host !== id) });
}

export function keepToastsAbove(footHeight: number): () => void {
  change({ footHeight });
  return () => change({ footHeight: 0 });
}

export function hideToast(): void {
  clearTimeout(toastTimer);
  change({ toast: null });
}

/** Takes back the toast and any open question, as if it were declined. */
export function clearOverlays(): void {
  state.question?.answer(false);
  hideToast();
}

export function showToast(text: string, options: Omit<ToastMessage, "text"> = {}): void {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, options.action || options.tone === "danger" ? longToastMs : toastMs);
  change({ toast: { text, ...options } });
}

/** Resolves to whether the person agreed. */
export function askFirst(question: Question): Promise<boolean> {
  state.question?.answer(false);
  return new Promise((resolve) => {
    function answer(isYes: boolean): void {
      change({ question: null });
      resolve(isYes);
    }
    change({ question: { ...question, answer } });
  });
}
