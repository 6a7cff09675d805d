import { useContext, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { minTarget, palette, space } from "../../theme";
import type { ChoiceProps } from "../Chip";
import { Icon } from "../Icon";
import { Reveal } from "../RevealingScrollView";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { boxPadding, boxStyle, boxText } from "./boxStyle";

const longList = 12;
const shownOptions = 40;

/** A dropdown that opens in place, so that nothing in a scrolling form can cover it. A long one is searchable. */
export function SelectBox({
  spoken,
  options,
  value,
  onChange,
  hasError,
}: ChoiceProps<string> & { hasError?: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const frame = useRef<View>(null);
  const reveal = useContext(Reveal);
  const chosen = options.find((option) => option.value === value);
  const matching = options.filter(({ label }) => label.toLowerCase().includes(query.trim().toLowerCase()));

  function choose(next: string): void {
    setIsOpen(false);
    setQuery("");
    onChange(next);
  }

  return (
    <View ref={frame} onLayout={() => isOpen && reveal(frame.current)}>
      <DropDownPicker
        open={isOpen}
        setOpen={setIsOpen}
        items={matching.slice(0, shownOptions)}
        value={value ?? null}
        setValue={(next) => choose(next(value))}
        placeholder={chosen?.label ?? "Choose"}
        listMode="SCROLLVIEW"
        scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: "handled" }}
        dropDownDirection="BOTTOM"
        maxHeight={280}
        searchable={options.length > longList}
        disableLocalSearch
        searchPlaceholder="Type to search"
        searchPlaceholderTextColor={palette.textFaint}
        searchTextInputProps={{ "aria-label": `Search ${spoken}`, value: query, onChangeText: setQuery }}
        translation={{ NOTHING_TO_SHOW: "Nothing matches" }}
        props={{
          role: "button",
          "aria-label": `${spoken}, ${chosen?.label ?? "none chosen"}`,
          "aria-expanded": isOpen,
        }}
        ArrowDownIconComponent={() => <Icon name="chevron-down" />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" />}
        renderListItem={({ item, isSelected }) => (
          <Tappable
            role="radio"
            spoken={item.label ?? ""}
            isChosen={isSelected}
            onPress={() => choose(item.value ?? "")}
            style={[styles.option, isSelected && styles.chosen]}
          >
            <Text kind={isSelected ? "strong" : "body"}>{item.label}</Text>
          </Tappable>
        )}
        style={[boxStyle(hasError), styles.box]}
        textStyle={boxText}
        dropDownContainerStyle={[boxStyle(), styles.list]}
        searchContainerStyle={styles.searchFrame}
        searchTextInputStyle={styles.search}
      />
      {isOpen && matching.length > shownOptions && (
        <Text kind="detail" style={styles.more}>
          {matching.length - shownOptions} more: type to find them.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: boxPadding, paddingVertical: space.tight },
  list: { position: "relative", top: 0, borderTopWidth: 0 },
  option: { justifyContent: "center", paddingHorizontal: boxPadding, paddingVertical: space.tight },
  more: { paddingTop: space.hair },
  chosen: { backgroundColor: palette.actionTint },
  searchFrame: { padding: space.tight, borderBottomColor: palette.line },
  search: { minHeight: minTarget, minWidth: 0, borderColor: palette.inputEdge },
});
