import { useEffect } from "react";
import { useSteady } from "../useSteady";

/** Resolves to false if the person would rather keep editing. */
type GiveWay = () => Promise<boolean>;

const open = { sheets: new Set<GiveWay>(), pageForms: new Set<GiveWay>() };
type Work = keyof typeof open;

/** Signs in what a notification or a switch of studio could pull away from under a person. */
export function useOpenWork(work: Work, giveWay: GiveWay): void {
  const steady = useSteady(giveWay);
  useEffect(() => {
    open[work].add(steady);
    return () => void open[work].delete(steady);
  }, [work, steady]);
}

export async function leaveOpenWork(work: Work): Promise<boolean> {
  for (const giveWay of [...open[work]]) {
    if (!(await giveWay())) return false;
  }
  return true;
}
