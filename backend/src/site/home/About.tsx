import { usualText } from "@studiolo/contract/site/usualText";
import { initialsOf } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { useSite } from "../parts/useSite";
import type { FrontPage } from "./homeSql";

export function About({ team }: Pick<FrontPage, "team">): ReactNode {
  const { studio, text, words } = useSite();
  return (
    <>
      <p className="story typed">{text.about || usualText[studio.field].about}</p>
      <h3>{team.length > 1 ? "Our team" : `Your ${words.trainer}`}</h3>
      <ul className="grid">
        {team.map(({ id, name, role }) => (
          <li key={id} className="person">
            <span aria-hidden>{initialsOf(name)}</span>
            <p>
              <b>{name}</b>
              <small>{role === "trainer" ? words.Trainer : "Runs the studio"}</small>
            </p>
          </li>
        ))}
      </ul>
    </>
  );
}
