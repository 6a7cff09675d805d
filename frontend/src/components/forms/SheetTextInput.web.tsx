// The bottom sheet's own input throws in a browser, which moves its page for the keyboard anyway.
export { TextInput as SheetTextInput } from "react-native";
