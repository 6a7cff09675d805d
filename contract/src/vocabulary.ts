import { capitalised } from "./wording";

export const fields = ["sport", "beauty", "education"] as const;
export type Field = (typeof fields)[number];

type Term = "trainer" | "trainers" | "session" | "sessions" | "aSession" | "client" | "clients";

/** Each term also comes capitalised: `words.session` is "class" and `words.Session` is "Class". */
export type Words = Record<Term | Capitalize<Term>, string>;

function withCapitals(terms: Record<Term, string>): Words {
  const capitals = Object.entries(terms).map(([term, word]) => [capitalised(term), capitalised(word)]);
  return { ...terms, ...Object.fromEntries(capitals) };
}

export const vocabulary: Record<Field, Words> = {
  sport: withCapitals({
    trainer: "trainer",
    trainers: "trainers",
    session: "class",
    sessions: "classes",
    aSession: "a class",
    client: "client",
    clients: "clients",
  }),
  beauty: withCapitals({
    trainer: "master",
    trainers: "masters",
    session: "appointment",
    sessions: "appointments",
    aSession: "an appointment",
    client: "client",
    clients: "clients",
  }),
  education: withCapitals({
    trainer: "teacher",
    trainers: "teachers",
    session: "lesson",
    sessions: "lessons",
    aSession: "a lesson",
    client: "student",
    clients: "students",
  }),
};
