import type { Field } from "../vocabulary";

/** What a website says until its manager writes their own. It claims nothing that could be untrue. */
export const usualText: Record<Field, { kind: string; tagline: string; about: string }> = {
  sport: {
    kind: "Sports studio",
    tagline: "Make time to move. Pick a class and save your place in a minute.",
    about:
      "We would love to see you in class. Look through the timetable, pick a time that fits your week and book it here. Not sure where to begin? Write to us, and we will help you choose.",
  },
  beauty: {
    kind: "Beauty studio",
    tagline: "Time that is all yours. Choose a treatment and book it in a minute.",
    about:
      "We would love to look after you. Choose a treatment, pick a time that suits you and book it here. Not sure what is right for you? Write to us, and we will help you choose.",
  },
  education: {
    kind: "Learning studio",
    tagline: "Learn something that stays with you. Pick a lesson and book it in a minute.",
    about:
      "We would love to learn with you. Look through the timetable and book a lesson here, for yourself or for your child. Not sure where to begin? Write to us, and we will help you choose.",
  },
};
