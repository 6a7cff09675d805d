import { freeTimeText } from "@studiolo/contract/appointments/freeTimeText";
import type { FreeTime, SlotSearch } from "@studiolo/contract/appointments/routes";
import type { Day } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Loaded } from "../components/Loaded";
import { Text } from "../components/Text";
import { useNextFreeTime } from "./api";

interface NextFreeTimeProps {
  search: SlotSearch & { from?: Day };
  onChoose(freeTime: FreeTime): void;
}

export function NextFreeTime({ search, onChoose }: NextFreeTimeProps): ReactNode {
  return (
    <Loaded reading={useNextFreeTime(search)}>
      {({ freeTime }) =>
        freeTime ? (
          <Button
            small
            kind="secondary"
            icon="skip-forward"
            label={`Next free: ${freeTimeText(freeTime)}`}
            onPress={() => onChoose(freeTime)}
          />
        ) : (
          <Text kind="detail" align="center">
            There is no free time in the next two months.
          </Text>
        )
      }
    </Loaded>
  );
}
