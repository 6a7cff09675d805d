import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "redux-persist";
import { oneAtATime } from "./oneAtATime";
import type { CopiesState, SavedCopy } from "./savedCopies";

const prefix = "copy:";

// The answer follows on a line of its own: inside a JSON string, its escaped quotes would add a tenth.
function toText({ json, ...facts }: SavedCopy): string {
  return `${JSON.stringify(facts)}\n${json}`;
}

function fromText(text: string): SavedCopy {
  const [facts = "", json] = text.split("\n");
  return { ...JSON.parse(facts), json };
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** A redux-persist engine that gives each copy a value of its own: none grows large, and only changes are written. */
export function copyStorage(): Storage {
  const inTurn = oneAtATime();
  let written: CopiesState["byKey"] = {};

  async function read(): Promise<CopiesState> {
    const pairs = await AsyncStorage.multiGet(await storedKeys());
    written = Object.fromEntries(
      pairs.flatMap(([key, value]) => (value ? [[key.slice(prefix.length), fromText(value)]] : [])),
    );
    return { byKey: written };
  }

  async function write({ byKey }: CopiesState): Promise<void> {
    const stored = new Set(await storedKeys());
    const unwanted = [...stored].filter((key) => !byKey[key.slice(prefix.length)]);
    const changed = Object.entries(byKey)
      .filter(([key, copy]) => written[key] !== copy || !stored.has(prefix + key))
      .map(([key, copy]): [string, string] => [prefix + key, toText(copy)]);
    if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
    if (changed.length > 0) await AsyncStorage.multiSet(changed);
    written = byKey;
  }

  return {
    getItem: () => inTurn(read),
    setItem: (_name, state: CopiesState) => inTurn(() => write(state)),
    removeItem: () => inTurn(() => write({ byKey: {} })),
  };
}
