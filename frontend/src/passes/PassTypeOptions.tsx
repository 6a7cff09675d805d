import type { PassType } from "@studiolo/contract/passes/shapes";
import { termsText } from "@studiolo/contract/passes/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../components/Icon";
import { Column } from "../components/layout";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { Amount } from "../money/Amount";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";
import { corner, palette, space } from "../theme";
import { typeCoverageText } from "./labels";

interface PassTypeOptionsProps {
  types: PassType[];
  chosenId: string | undefined;
  onChoose(type: PassType): void;
}

export function PassTypeOptions({ types, chosenId, onChoose }: PassTypeOptionsProps): ReactNode {
  const { money } = useStudio();
  const services = useServices({}).data?.items;
  return (
    <Column gap="tight" role="radiogroup" aria-label="Pass">
      {types.map((type) => {
        const isChosen = type.id === chosenId;
        return (
          <Tappable
            key={type.id}
            role="radio"
            spoken={`${type.name}, ${termsText(type)}, ${money(type.price)}`}
            isChosen={isChosen}
            onPress={() => onChoose(type)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Icon name={isChosen ? "check-circle" : "circle"} size={20} ink={isChosen ? "action" : "faint"} />
            <Column grow gap="none">
              <Text kind="strong">{type.name}</Text>
              <Text kind="detail">{termsText(type)}</Text>
              {type.serviceIds.length > 0 && (
                <Text kind="detail">Only {typeCoverageText(type.serviceIds, services)}</Text>
              )}
            </Column>
            <Amount text={money(type.price)} ink="navy" />
          </Tappable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    padding: space.snug,
    borderWidth: 1.5,
    borderRadius: corner.control,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.actionTint },
});
