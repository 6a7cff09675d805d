import { absenceDays, clientFilters, type ClientFilter } from "@studiolo/contract/clients/search";
import { useState, type ReactNode } from "react";
import { useClientPages } from "../cards/api";
import { Chips, type Option } from "../components/Chip";
import { Column, Row } from "../components/layout";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { SearchBox } from "../components/SearchBox";
import { useLayout } from "../components/useLayout";
import { useSettled } from "../components/useSettled";
import { ExportButton } from "../exports/ExportButton";
import { goTo, useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { AddClientSheet } from "./ClientFormSheets";
import { ClientRow } from "./ClientRow";
import { ClientTableHead, ClientTableRow } from "./ClientTable";
import { NoClients } from "./NoClients";

const everydayFilters: Option<ClientFilter | undefined>[] = [
  { value: undefined, label: "All" },
  { value: "debt", label: "In debt" },
  { value: "ending", label: "Pass ending" },
  { value: "absent", label: `Not seen for ${absenceDays} days` },
];
const managerFilters = [...everydayFilters, { value: "archived", label: "Archived" } as const];

export function ClientsScreen(): ReactNode {
  const { words, role } = useStudio();
  const { hasSidebar, isPhone } = useLayout();
  const params = useParams<"Clients">();
  const filter = clientFilters.find((known) => known === params.filter);
  const [typed, setTyped] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const query = useSettled(typed.trim());
  const pages = useClientPages({ query, filter }, { keepPrevious: true });
  const isManager = role === "manager";
  const add = (): void => setIsAdding(true);

  return (
    <Page
      area="Front desk"
      title={words.Clients}
      action={{ label: `Add ${words.client}`, icon: "plus", onPress: add }}
      fixed
    >
      <Column>
        <Row>
          <Column grow>
            <SearchBox label="Name or phone" value={typed} onChange={setTyped} />
          </Column>
          {!isPhone && <ExportButton kind="clients" />}
        </Row>
        <Chips
          spoken="Filter"
          options={isManager ? managerFilters : everydayFilters}
          value={filter}
          onChange={(chosen) => goTo("Clients", { filter: chosen })}
          scrolls
        />
      </Column>
      <PagedList
        key={`${filter} ${query}`}
        pages={pages}
        keyOf={({ id }) => id}
        head={hasSidebar && <ClientTableHead />}
        row={(client) => (hasSidebar ? <ClientTableRow client={client} /> : <ClientRow client={client} />)}
        foot={isPhone && !query && !filter && <ExportButton kind="clients" />}
        blank={<NoClients isSearching={query !== ""} filter={filter} onAdd={add} />}
      />
      {isAdding && <AddClientSheet query={query} onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
