import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { askToDiscard } from "../overlays/askToDiscard";
import { useOpenWork } from "../overlays/openWork";

/** For a form that fills a page. A form in a sheet passes `isEdited` to the sheet instead. */
export function useAskBeforeLeaving(form: { isEdited: boolean; mayLeave(): boolean }): void {
  const navigation = useNavigation();
  useOpenWork("pageForms", async () => !form.isEdited || form.mayLeave() || askToDiscard());
  usePreventRemove(form.isEdited, async ({ data }) => {
    if (form.mayLeave() || (await askToDiscard())) navigation.dispatch(data.action);
  });
}
