import { platformNames } from "@studiolo/contract/bots/platforms";
import type { FoundBot } from "@studiolo/contract/bots/routes";
import { useState, type ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Blank } from "../components/Blank";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { SearchBox } from "../components/SearchBox";
import { useSettled } from "../components/useSettled";
import { useFoundBots } from "./api";

export function BotPicker({ onPick }: { onPick(bot: FoundBot): unknown }): ReactNode {
  const [query, setQuery] = useState("");
  const bots = useFoundBots({ query: useSettled(query) }, { keepPrevious: true });
  return (
    <>
      <SearchBox label="Studio name" value={query} onChange={setQuery} />
      <Loaded reading={bots}>
        {({ items }) =>
          items.length === 0 ? (
            <Blank
              icon="search"
              title="No bot found"
              text="Not every studio has one. E-mail works for all of them."
            />
          ) : (
            <RowList>
              {items.map((bot) => (
                <ListRow
                  key={bot.id}
                  title={bot.studio.name}
                  detail={`${platformNames[bot.platform]} · @${bot.username}`}
                  leading={<Avatar name={bot.studio.name} />}
                  onPress={() => onPick(bot)}
                />
              ))}
            </RowList>
          )
        }
      </Loaded>
    </>
  );
}
