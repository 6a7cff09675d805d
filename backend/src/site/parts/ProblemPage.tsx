import type { ReactNode } from "react";
import { Document } from "./Document";
import { InnerPage } from "./InnerPage";
import { useSite } from "./useSite";
import { Vacancy } from "./Vacancy";

interface ProblemProps {
  status?: number;
  message: string;
}

const titleFor = (status?: number): string => (status === 404 ? "Nothing here" : "That did not work");
const adviceFor = (status?: number): string | undefined =>
  status === 404 ? "The link may be old, or cut short." : undefined;

export function ProblemPage({ status, message }: ProblemProps): ReactNode {
  const next = { label: "See what you can book", href: `${useSite().home}/book` };
  return (
    <InnerPage title={titleFor(status)} narrow>
      <Vacancy icon="alert" title={message} text={adviceFor(status)} next={next} />
    </InnerPage>
  );
}

/** For when there is no studio whose frame it could wear. */
export function BareProblemPage({ status, message }: ProblemProps): ReactNode {
  return (
    <Document title={`${titleFor(status)} · Studiolo`} head={<link rel="icon" href="data:," />}>
      <main className="wrap stack page narrow">
        <p className="caps">Studiolo</p>
        <h1>{titleFor(status)}</h1>
        <Vacancy icon="alert" title={message} text={adviceFor(status)} />
      </main>
    </Document>
  );
}
