import type { Session } from "@studiolo/contract/schedule/shapes";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Row } from "../components/layout";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { CancelSessionSheet } from "./CancelSessionSheet";

/** Edit and Cancel. For a trainer, both end in a request. */
export function SessionActions({ session }: { session: Session & { serviceName: string } }): ReactNode {
  const { words } = useStudio();
  const [isCancelling, setIsCancelling] = useState(false);
  if (session.status === "cancelled") return null;
  return (
    <Row wrap>
      <Button
        label={`Edit ${words.session}`}
        icon="edit-2"
        kind="secondary"
        grow
        onPress={() => goTo("EditSession", { sessionId: session.id })}
      />
      <Button
        label={`Cancel ${words.session}`}
        icon="x-circle"
        kind="danger"
        grow
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && <CancelSessionSheet session={session} onClose={() => setIsCancelling(false)} />}
    </Row>
  );
}
