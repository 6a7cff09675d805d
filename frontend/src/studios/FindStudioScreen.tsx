import { capitalised } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { SearchBox } from "../components/SearchBox";
import { useSettled } from "../components/useSettled";
import { goTo } from "../navigation/goTo";
import { useFoundStudios } from "./api";
import { asClientOf, useSwitchTo } from "./useSwitchTo";

export function FindStudioScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const studios = useFoundStudios({ query: useSettled(query) }, { keepPrevious: true });
  const switchTo = useSwitchTo();
  return (
    <Page area="Studios" title="Find studio" narrow>
      <SearchBox label="Studio name or website" value={query} onChange={setQuery} autoFocus />
      <Loaded reading={studios}>
        {({ items }) => (
          <Card>
            {items.length === 0 && (
              <Blank
                icon="search"
                title="No studio found"
                text="Try part of its name, or paste the address of its website."
              />
            )}
            <RowList>
              {items.map((studio) => (
                <ListRow
                  key={studio.id}
                  title={studio.name}
                  detail={`${capitalised(studio.field)} · ${studio.slug}`}
                  leading={<Avatar name={studio.name} />}
                  onPress={() => switchTo(asClientOf(studio), () => goTo("Book"))}
                />
              ))}
            </RowList>
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
