import { formatIncompletePhoneNumber } from "libphonenumber-js/max";
import type { ReactNode } from "react";
import { IconLine } from "../parts/Icon";
import { useSite } from "../parts/useSite";

function linkText(address: string): string {
  const { hostname, pathname } = new URL(address);
  return hostname.replace(/^www\./, "") + pathname.replace(/\/$/, "");
}

export function Contacts(): ReactNode {
  const { address, hours, phone, email, link } = useSite().text;
  if (![address, hours, phone, email, link].some(Boolean)) return null;
  return (
    <ul className="facts contacts stack">
      {address && <IconLine icon="pin">{address}</IconLine>}
      {hours && <IconLine icon="clock">{hours}</IconLine>}
      {phone && (
        <IconLine icon="phone">
          <a href={`tel:${phone}`}>{formatIncompletePhoneNumber(phone)}</a>
        </IconLine>
      )}
      {email && (
        <IconLine icon="mail">
          <a href={`mailto:${email}`}>{email}</a>
        </IconLine>
      )}
      {link && (
        <IconLine icon="link">
          <a href={link} rel="me nofollow">
            {linkText(link)}
          </a>
        </IconLine>
      )}
    </ul>
  );
}
