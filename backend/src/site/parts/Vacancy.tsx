import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import type { Link } from "./LinkChips";

interface VacancyProps {
  icon: IconName;
  title: string;
  text?: string;
  next?: Link;
}

/** What stands where there is nothing to list, with the next step. */
export function Vacancy({ icon, title, text, next }: VacancyProps): ReactNode {
  return (
    <div className="card stack empty">
      <Icon name={icon} />
      <p>
        <b>{title}</b>
        <small>{text}</small>
      </p>
      {next && (
        <a className="button secondary" href={next.href}>
          {next.label}
        </a>
      )}
    </div>
  );
}
