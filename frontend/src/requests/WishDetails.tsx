import { timeOffText } from "@studiolo/contract/availability/timeOffText";
import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import { fieldsOf } from "@studiolo/contract/schedule/changedFields";
import { repeatDays, type Repeat } from "@studiolo/contract/schedule/repeatDays";
import type { SessionFields } from "@studiolo/contract/schedule/shapes";
import {
  capitalised,
  countText,
  dateText,
  dayText,
  durationText,
  momentText,
} from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { weekdayOptions } from "../availability/weekdays";
import { Icon } from "../components/Icon";
import { Column, Row } from "../components/layout";
import { Text } from "../components/Text";
import { useServices } from "../services/api";
import { bookedText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import { corner, palette, space } from "../theme";

function repeatText({ rule, weekdays, until }: Repeat): string {
  const days = weekdayOptions.filter(({ value }) => weekdays?.includes(value)).map(({ label }) => label);
  return `${rule === "weekdays" ? `Every ${days.join(", ")}` : capitalised(rule)} until ${dateText(until)}`;
}

function useServiceName(): (serviceId: string) => string {
  const services = useServices({}).data?.items;
  return (serviceId) => services?.find(({ id }) => id === serviceId)?.name ?? "Deleted service";
}

function Subject({
  title,
  details = [],
  children,
}: {
  title: string;
  details?: unknown[];
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="tight" style={styles.subject}>
      <Column gap="none">
        <Text kind="strong">{title}</Text>
        {details.length > 0 && <Text kind="detail">{details.filter(Boolean).join(" · ")}</Text>}
      </Column>
      {children}
    </Column>
  );
}

function Changes({ before, changes }: { before: SessionFields; changes: Partial<SessionFields> }): ReactNode {
  const serviceName = useServiceName();
  const after = { ...before, ...changes };
  const fields: { name: keyof SessionFields; label: string; text(values: SessionFields): string }[] = [
    { name: "serviceId", label: "Service", text: ({ serviceId }) => serviceName(serviceId) },
    { name: "date", label: "Date", text: ({ date }) => dayText(date) },
    { name: "time", label: "Start", text: ({ time }) => time },
    { name: "durationMin", label: "Length", text: ({ durationMin }) => durationText(durationMin) },
    { name: "capacity", label: "Places", text: ({ capacity }) => String(capacity) },
  ];
  return fields
    .filter(({ name }) => name in changes)
    .map(({ label, text }) => (
      <Row
        key={label}
        accessible
        role="group"
        aria-label={`${label}: from ${text(before)} to ${text(after)}`}
      >
        <Text kind="label" style={styles.label}>
          {label}
        </Text>
        <Row grow wrap>
          <Text ink="second" style={styles.before}>
            {text(before)}
          </Text>
          <Icon name="arrow-right" size={14} />
          <Text kind="strong" ink="navy">
            {text(after)}
          </Text>
        </Row>
      </Row>
    ));
}

/** What was asked for; for an edit, each field before and after. */
export function WishDetails({ request: { wish, before } }: { request: ChangeRequest }): ReactNode {
  const { timeZone } = useStudio().studio;
  const serviceName = useServiceName();
  if (wish.kind === "time_off") return <Subject title={timeOffText(wish.timeOff)} />;
  if (wish.kind === "create") {
    const { serviceId, date, time, durationMin, capacity, repeat } = wish.draft;
    return (
      <Subject
        title={`${serviceName(serviceId)}, ${dayText(repeatDays(date, repeat).days[0] ?? date)}, ${time}`}
        details={[durationText(durationMin), countText(capacity, "place"), repeat && repeatText(repeat)]}
      />
    );
  }
  return (
    before && (
      <Subject
        title={`${serviceName(before.serviceId)}, ${momentText(before.start, timeZone)}`}
        details={[wish.scope === "following" && "This and following", bookedText(before)]}
      >
        {wish.kind === "edit" && <Changes before={fieldsOf(before, timeZone)} changes={wish.changes} />}
      </Subject>
    )
  );
}

const styles = StyleSheet.create({
  subject: { padding: space.snug, borderRadius: corner.control, backgroundColor: palette.navyWash },
  label: { minWidth: 52, flexShrink: 0 },
  before: { textDecorationLine: "line-through" },
});
