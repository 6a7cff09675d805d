import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Column } from "../components/layout";
import { Text } from "../components/Text";

/** Someone's initials and name, for a table cell or any other row. */
export function PersonCell({ name, detail }: { name: string; detail?: string }): ReactNode {
  return (
    <>
      <Avatar name={name} />
      <Column grow gap="none">
        <Text kind="strong">{name}</Text>
        {detail !== undefined && <Text kind="detail">{detail}</Text>}
      </Column>
    </>
  );
}
