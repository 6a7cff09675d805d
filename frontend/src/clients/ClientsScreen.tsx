import {
  absenceDays,
  clientFilters,
  type ClientFilter,
  type FoundClient,
} from "@studiolo/contract/clients/search";
import { memo, useEffect, useState, type ReactElement, type ReactNode } from "react";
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

/** Keeps the typed text to itself, so that a key redraws the box and not the list. */
function ClientSearchBox({ onSettled }: { onSettled(query: string): void }): ReactNode {
  const [typed, setTyped] = useState("");
  const query = useSettled(typed.trim());
  useEffect(() => onSettled(query), [onSettled, query]);
  return <SearchBox label="Name or phone" value={typed} onChange={setTyped} />;
}

const FilterChips = memo(function FilterChips({ filter }: { filter?: ClientFilter }): ReactNode {
  const { role } = useStudio();
  return (
    <Chips
      spoken="Filter"
      options={role === "manager" ? managerFilters : everydayFilters}
      value={filter}
      onChange={(chosen) => goTo("Clients", { filter: chosen })}
      scrolls
    />
  );
});

const tableRow = (client: FoundClient): ReactElement => <ClientTableRow client={client} />;
const listRow = (client: FoundClient): ReactElement => <ClientRow client={client} />;

interface FoundClientsProps {
  query: string;
  filter?: ClientFilter;
  onAdd(): void;
}

function FoundClients({ query, filter, onAdd }: FoundClientsProps): ReactNode {
  const { hasSidebar } = useLayout();
  const pages = useClientPages({ query, filter }, { keepPrevious: true });
  return (
    <PagedList
      subject={`${filter} ${query}`}
      pages={pages}
      head={hasSidebar && <ClientTableHead />}
      row={hasSidebar ? tableRow : listRow}
      blank={<NoClients isSearching={query !== ""} filter={filter} onAdd={onAdd} />}
    />
  );
}

export function ClientsScreen(): ReactNode {
  const { words } = useStudio();
  const { isPhone } = useLayout();
  const params = useParams<"Clients">();
  const filter = clientFilters.find((known) => known === params.filter);
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const addLabel = `Add ${words.client}`;
  const add = (): void => setIsAdding(true);

  return (
    <Page
      area="Every day"
      title={words.Clients}
      action={{ label: isPhone ? "Add" : addLabel, spoken: addLabel, icon: "plus", onPress: add }}
      fixed
    >
      <Column>
        <Row>
          <Column grow>
            <ClientSearchBox onSettled={setQuery} />
          </Column>
          <ExportButton kind="clients" iconOnly={isPhone} />
        </Row>
        <FilterChips filter={filter} />
      </Column>
      <FoundClients query={query} filter={filter} onAdd={add} />
      {isAdding && <AddClientSheet query={query} onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
