import { absenceDays, type ClientFilter } from "@studiolo/contract/clients/search";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import type { ButtonProps } from "../components/Button";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

const emptyFilters: Record<ClientFilter, string> = {
  debt: "Nobody is in debt",
  ending: "No pass is about to end",
  absent: `Nobody has been away for ${absenceDays} days`,
  archived: "The archive is empty",
};

interface NoClientsProps {
  isSearching: boolean;
  filter: ClientFilter | undefined;
  onAdd(): void;
}

export function NoClients({ isSearching, filter, onAdd }: NoClientsProps): ReactNode {
  const { words, role } = useStudio();
  const forManagers = (action: ButtonProps): ButtonProps[] => (role === "manager" ? [action] : []);

  if (filter) {
    const showAll = {
      label: `Show all ${words.clients}`,
      kind: "secondary",
      onPress: () => goTo("Clients", { filter: undefined }),
    } as const;
    return (
      <Blank
        icon="filter"
        title={isSearching ? "Nobody found here" : emptyFilters[filter]}
        actions={[showAll]}
      />
    );
  }
  if (isSearching) {
    return (
      <Blank
        icon="search"
        title="Nobody found"
        text="Try part of the name, or three digits of the phone."
        actions={[
          { label: `Add as a new ${words.client}`, onPress: onAdd },
          ...forManagers({
            label: "Search the archive",
            onPress: () => goTo("Clients", { filter: "archived" }),
          }),
        ]}
      />
    );
  }
  return (
    <Blank
      icon="users"
      title={`No ${words.clients} yet`}
      text={
        role === "manager"
          ? "People who book online appear here by themselves."
          : "People appear here once they book with you."
      }
      actions={[
        ...forManagers({ label: "Add the first one", icon: "user-plus", onPress: onAdd }),
        ...forManagers({ label: "Import a list", icon: "upload", onPress: () => goTo("Import") }),
      ]}
    />
  );
}
