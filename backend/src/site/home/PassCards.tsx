import type { Service } from "@studiolo/contract/services/routes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { priceText } from "../offer/wording";
import { useSite } from "../parts/useSite";
import type { PassOffer } from "./homeSql";

function PassCard({ pass, services }: { pass: PassOffer; services: Service[] }): ReactNode {
  const { currency } = useSite().studio;
  const { visits, price } = pass;
  const onlyFor = services.filter(({ id }) => pass.serviceIds.includes(id)).map(({ name }) => name);
  const unit = visits === 1 ? "visit" : "visits";
  return (
    <li className="card dark pass">
      <h3>{pass.name}</h3>
      <p>
        <strong aria-hidden={!visits}>{visits ?? "∞"}</strong>
        {`${visits ? unit : "Unlimited visits"} in ${countText(pass.validDays, "day")}`}
      </p>
      {onlyFor.length > 0 && <small>{`For ${onlyFor.join(", ")}`}</small>}
      <b className="price">{priceText(price, currency)}</b>
    </li>
  );
}

export function PassCards({ passes, services }: { passes: PassOffer[]; services: Service[] }): ReactNode {
  return (
    <ul className="row passes">
      {passes.map((pass) => (
        <PassCard key={pass.id} pass={pass} services={services} />
      ))}
    </ul>
  );
}
