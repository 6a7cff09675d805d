import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { useDebtorPages } from "./api";
import { DebtorRow } from "./DebtorRow";

export function DebtorsScreen(): ReactNode {
  return (
    <Page area="Money" title="Owed to you" lead="Open a card to see its lines and take payment." narrow fixed>
      <PagedList
        pages={useDebtorPages({})}
        keyOf={({ id }) => id}
        row={(debtor) => <DebtorRow debtor={debtor} />}
        blank={
          <Blank icon="check" title="Nobody owes anything" text="Unpaid visits and passes appear here." />
        }
      />
    </Page>
  );
}
