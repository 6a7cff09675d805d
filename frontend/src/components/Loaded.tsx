import { Spinner } from "@gluestack-ui/themed";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Reading } from "../api/defineRead";
import { goBack } from "../navigation/goTo";
import { palette } from "../theme";
import { Banner } from "./Banner";
import { Blank } from "./Blank";

const quickAnswerMs = 200;
export const waitingHeight = 132;

/** A quick answer shows no spinner, which would only flash. */
export function Waiting(): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), quickAnswerMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="status" aria-label="Loading" style={styles.waiting}>
      {isSlow && <Spinner size="large" color={palette.action} focusable={false} tabIndex={-1} aria-hidden />}
    </View>
  );
}

interface LoadedProps<Data> {
  reading: Reading<Data>;
  children(data: Data): ReactNode;
}

/** Shows a reading's data, or that it is loading, offline or failed. A failure never looks like an empty answer. */
export function Loaded<Data>({
  reading: { data, failure, refetch },
  children,
}: LoadedProps<Data>): ReactNode {
  const retry = { label: "Retry", onPress: refetch };
  if (data !== undefined && failure?.kind !== "refused") {
    return (
      <>
        {failure?.kind === "broken" && (
          <Banner tone="caution" text="This may be out of date: refreshing it failed." action={retry} />
        )}
        {children(data)}
      </>
    );
  }
  if (!failure) return <Waiting />;
  if (failure.status === 404) {
    const leave = { label: "Go back", kind: "secondary", onPress: goBack } as const;
    return <Blank icon="help-circle" title="This is not here" text={failure.message} actions={[leave]} />;
  }
  const isOffline = failure.kind === "offline";
  return (
    <Blank
      icon={isOffline ? "wifi-off" : "alert-circle"}
      title={isOffline ? "Not loaded" : "This did not load"}
      text={failure.message}
      actions={[{ ...retry, kind: "secondary", icon: "refresh-cw" }]}
    />
  );
}

type DataOf<Readings> = {
  [Name in keyof Readings]: Readings[Name] extends Reading<infer Data> ? Data : never;
};

/** Several readings as one, which has data once they all do. */
export function allOf<Readings extends Record<string, Reading<unknown>>>(
  readings: Readings,
): Reading<DataOf<Readings>> {
  const all = Object.values(readings);
  const named = Object.entries(readings).map(([name, reading]) => [name, reading.data]);
  return {
    data: all.every((reading) => reading.data !== undefined) ? Object.fromEntries(named) : undefined,
    failure: all.find((reading) => reading.failure)?.failure,
    isFetching: all.some((reading) => reading.isFetching),
    refetch: () => Promise.all(all.map((reading) => reading.refetch())),
  };
}

const styles = StyleSheet.create({
  waiting: { height: waitingHeight, justifyContent: "center" },
});
