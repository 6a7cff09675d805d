import type { ReactNode } from "react";

const ring = "M3 12a1 1 0 0 1 18 0a1 1 0 0 1-18 0";

const outlines = {
  back: "M15 5l-7 7 7 7",
  next: "M9 5l7 7-7 7",
  calendar: "M4 6h16v15H4zM4 11h16M8 3v5M16 3v5",
  clock: `${ring}M12 7v5l3 2`,
  info: `${ring}M12 16v-4M12 8v.01`,
  alert: `${ring}M12 8v4M12 16v.01`,
  tick: `${ring}M8 12l3 3 5-6`,
  link: `${ring}h18M12 3q8 9 0 18q-8-9 0-18`,
  mail: "M3 5h18v14H3zM3 7l9 6 9-6",
  moon: "M20 14A8.5 8.5 0 1 1 10 4a7 7 0 0 0 10 10z",
  person: "M8 8a1 1 0 0 1 8 0a1 1 0 0 1-8 0M4 21q0-6 8-6t8 6",
  phone: "M4 4h5l1 5-2 2q2 3 5 5l2-2 5 1v5C11 20 4 13 4 4z",
  pin: "M12 22q-8-7-8-12a1 1 0 0 1 16 0q0 5-8 12zM9 10a1 1 0 0 1 6 0a1 1 0 0 1-6 0",
  tag: "M3 3h9l9 9-9 9-9-9zM8 8v.01",
};
export type IconName = keyof typeof outlines;

export function Icon({ name }: { name: IconName }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={outlines[name]} />
    </svg>
  );
}

/** A line of a `facts` list. */
export function IconLine({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <li>
      <Icon name={icon} />
      {typeof children === "string" ? <span className="typed">{children}</span> : children}
    </li>
  );
}
