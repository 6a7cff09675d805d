import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { TextInput } from "react-native";

/** Lifts its bottom sheet above the keyboard. */
export const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;
