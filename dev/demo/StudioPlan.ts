import type { NewService } from "@studiolo/contract/services/routes";
import type { NewStudio } from "@studiolo/contract/studios/routes";

/** A sample studio. Every person in it is made up. */
export interface StudioPlan {
  studio: Pick<NewStudio, "name" | "slug" | "field">;
  website: { tagline: string; about: string; address: string; hours: string };
  /** Besides the demo manager, who is number 0 of the team, and the demo trainer, who is number 1. */
  colleagues: string[];
  rate: { rateType: "session" | "hour" | "percent"; rate: number };
  services: (NewService & { weekly?: { weekdays: number[]; time: string; by: number }[] })[];
  passTypes: { name: string; visits: number | null; validDays: number; price: number }[];
  /** How many regulars each group has. */
  groupSize: number;
  /** Children of the demo client. */
  children: string[];
  reviews: string[];
  chat: { question: string; answer: string };
  enquiry: string;
}
