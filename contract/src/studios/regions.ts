import moment from "moment-timezone";

const fallbackCountry = "DE";

function rulesOf(zone: string): string {
  return JSON.stringify([moment.tz.zone(zone)?.untils, moment.tz.zone(zone)?.offsets]);
}

/** The country that a time zone is named for, among those that share its rules. */
export function countryOfZone(zone: string): string {
  const zonesOf = (country: string): string[] => moment.tz.zonesForCountry(country);
  const hasOwnName = (country: string): boolean =>
    zonesOf(country).some((other) => other !== zone && rulesOf(other) === rulesOf(zone));
  const sharing = moment.tz.zone(zone)?.countries() ?? [];
  const named = sharing.filter((country) => !hasOwnName(country));
  return (
    named.sort((one, other) => zonesOf(one).length - zonesOf(other).length)[0] ??
    sharing[0] ??
    fallbackCountry
  );
}
