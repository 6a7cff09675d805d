import { createContext, useContext } from "react";
import type { Site } from "../web/enterSite";

export const SiteContext = createContext<Site | null>(null);

export function useSite(): Site {
  const site = useContext(SiteContext);
  if (!site) throw new Error("This part belongs on a studio's page");
  return site;
}
