import type { ImportChoices, ImportPreview } from "@studiolo/contract/imports/routes";
import { addMonths } from "@studiolo/contract/time";
import { dateText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Chips } from "../components/Chip";
import { FieldFrame } from "../components/forms/FieldFrame";
import { SwitchRow } from "../components/forms/SwitchField";
import { useStudio } from "../store/hooks";

const dateOrders = [
  { value: "dayFirst", label: "Day first: 03/04 is 3 April" },
  { value: "monthFirst", label: "Month first: 03/04 is 4 March" },
] as const;
const graceMonths = [1, 3, 6, 12];

interface OpenQuestionsProps {
  preview: ImportPreview;
  onChoose(choices: ImportChoices): Promise<void>;
}

/** What the list itself does not say. */
export function OpenQuestions({ preview: { questions, choices }, onChoose }: OpenQuestionsProps): ReactNode {
  const { today } = useStudio();
  const expiries = graceMonths
    .map((months) => addMonths(today, months))
    .map((value) => ({ value, label: dateText(value) }));
  return (
    <>
      {questions.includes("hasTitles") && (
        <SwitchRow
          label="The first row holds titles"
          isOn={Boolean(choices.hasTitles)}
          onChange={(hasTitles) => onChoose({ hasTitles })}
        />
      )}
      {questions.includes("dateOrder") && (
        <FieldFrame label="Which comes first in the dates?">
          <Chips
            spoken="Date order"
            options={dateOrders}
            value={choices.dateOrder}
            onChange={(dateOrder) => onChoose({ dateOrder })}
          />
        </FieldFrame>
      )}
      {questions.includes("expiry") && (
        <FieldFrame label="When should passes without a date expire?">
          <Chips
            spoken="Expiry"
            options={expiries}
            value={choices.expiry}
            onChange={(expiry) => onChoose({ expiry })}
          />
        </FieldFrame>
      )}
    </>
  );
}
