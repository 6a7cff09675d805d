import { limits } from "@studiolo/contract/limits";
import type { ReactNode } from "react";
import { TextBox } from "./forms/TextBox";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactNode {
  return (
    <TextBox
      spoken={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={limits.nameLength}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" ink="faint" />}
      trailing={
        value !== "" && (
          <IconButton icon="x" spoken="Clear the search" ink="faint" bare onPress={() => onChange("")} />
        )
      }
    />
  );
}
