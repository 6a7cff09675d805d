import { suggestedRefund } from "@studiolo/contract/passes/terms";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Fact } from "../components/Fact";
import { Column } from "../components/layout";
import { ReasonSheet } from "../money/ReasonSheet";
import { RefundSheet } from "../money/RefundSheet";
import { useStudio } from "../store/hooks";
import { useRefundPass, useRestorePass } from "./api";
import { reasonHint, type PassSheetProps } from "./PassChangeSheet";

export function RefundPassSheet({ pass, onClose }: PassSheetProps): ReactNode {
  const { studio, today, money } = useStudio();
  const refundPass = useRefundPass();
  const suggested = suggestedRefund(pass, today);
  const dropped = pass.due > 0 ? `, and the ${money(pass.due)} due on it is no longer owed` : "";
  const released =
    pass.visitsAhead > 0 ? ` It no longer pays for ${countText(pass.visitsAhead, "unmarked booking")}.` : "";
  return (
    <RefundSheet
      title="Refund pass"
      lead={`${pass.clientName} · ${visitsLeftText(pass)}`}
      suggested={suggested}
      mayBeOnline={studio.onlinePayment}
      zeroLabel="End pass with no refund"
      reasonHint={reasonHint}
      onRefund={(request) => refundPass({ ...request, passId: pass.id })}
      onClose={onClose}
    >
      <Column gap="hair">
        <Fact label="Paid" value={money(pass.paid)} />
        <Fact
          label={pass.visits === null ? "Days used" : "Visits used"}
          value={money(suggested - pass.paid)}
        />
        <Fact label="Suggested refund" value={money(suggested)} />
      </Column>
      <Banner tone="caution" text={`The pass ends now${dropped}.${released}`} />
    </RefundSheet>
  );
}

export function RestorePassSheet({ pass, onClose }: PassSheetProps): ReactNode {
  const restorePass = useRestorePass();
  return (
    <ReasonSheet
      title="Undo the refund"
      text="For a refund that was entered by mistake. Its entries are voided, and the pass works again with the visits that it had."
      buttonLabel="Restore pass"
      doneText="Pass restored"
      onConfirm={(reason) => restorePass({ passId: pass.id, reason })}
      onClose={onClose}
    />
  );
}
