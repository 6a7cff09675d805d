import type { PassType } from "@studiolo/contract/passes/shapes";
import { termsText } from "@studiolo/contract/passes/wording";
import { useState, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Row } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { ExportButton } from "../exports/ExportButton";
import { Amount } from "../money/Amount";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";
import { usePassTypes } from "./api";
import { typeCoverageText } from "./labels";
import { PassTypeSheet } from "./PassTypeSheet";

interface TypeListProps {
  title: string;
  types: PassType[];
  onOpen(type: PassType): void;
}

function TypeList({ title, types, onOpen }: TypeListProps): ReactNode {
  const { money } = useStudio();
  const services = useServices({}).data?.items;
  if (types.length === 0) return null;
  return (
    <Card title={title}>
      <RowList>
        {types.map((type) => (
          <ListRow
            key={type.id}
            title={type.name}
            detail={termsText(type)}
            trailing={<Amount text={money(type.price)} />}
            onPress={() => onOpen(type)}
          >
            <Text kind="detail" ink="faint">
              {typeCoverageText(type.serviceIds, services)}
            </Text>
          </ListRow>
        ))}
      </RowList>
    </Card>
  );
}

export function PassTypesScreen(): ReactNode {
  const { words } = useStudio();
  const types = usePassTypes({});
  const [edited, setEdited] = useState<PassType | "new">();
  return (
    <Page
      area="Finance"
      title="Passes"
      lead={`Set up what you offer here, and sell it from a ${words.client}'s card.`}
      action={{ label: "Add pass", icon: "plus", onPress: () => setEdited("new") }}
      onRefresh={types.refetch}
      narrow
    >
      <Loaded reading={types}>
        {({ items }) =>
          items.length === 0 ? (
            <Blank
              icon="credit-card"
              title="No passes yet"
              text="Add one, such as 8 visits within 30 days."
            />
          ) : (
            <>
              <TypeList
                title="On sale"
                types={items.filter(({ archived }) => !archived)}
                onOpen={setEdited}
              />
              <TypeList
                title="Archived"
                types={items.filter(({ archived }) => archived)}
                onOpen={setEdited}
              />
            </>
          )
        }
      </Loaded>
      {Boolean(types.data?.items.length) && (
        <Row>
          <ExportButton kind="passes" />
        </Row>
      )}
      {edited && (
        <PassTypeSheet type={edited === "new" ? undefined : edited} onClose={() => setEdited(undefined)} />
      )}
    </Page>
  );
}
