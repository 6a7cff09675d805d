import type { Service } from "@studiolo/contract/services/routes";
import { durationText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { useSite } from "../parts/useSite";
import { priceText } from "./wording";

/** Where a service's sessions or free times are. */
export function servicePath(home: string, { id, kind }: Pick<Service, "id" | "kind">): string {
  return `${home}/${kind === "appointment" ? "times" : "book"}?serviceId=${id}`;
}

function formatText({ kind, capacity }: Service): string {
  if (kind === "appointment") return "By appointment";
  return capacity === 1 ? "One to one" : `Up to ${capacity} people`;
}

export function ServiceList({ services }: { services: Service[] }): ReactNode {
  const { studio, home } = useSite();
  return (
    <ul className="list">
      {services.map((service) => (
        <li key={service.id} className={`service colour${service.colour}`}>
          <div className="stack">
            <h3>{service.name}</h3>
            <small>{`${durationText(service.durationMin)} · ${formatText(service)}`}</small>
            {service.description && <p className="second typed">{service.description}</p>}
          </div>
          <b className="price">{priceText(service.price, studio.currency)}</b>
          <a
            className="button secondary small"
            href={servicePath(home, service)}
            aria-label={`Pick a time for ${service.name}`}
          >
            Pick a time
          </a>
        </li>
      ))}
    </ul>
  );
}
