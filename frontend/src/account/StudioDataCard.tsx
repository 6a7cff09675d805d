import { accountRoutes } from "@studiolo/contract/account/routes";
import { useState, type ReactNode } from "react";
import { ignoreFailure } from "../api/failure";
import { useRefreshAccount } from "../auth/api";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { ExportButton } from "../exports/ExportButton";
import { goHome } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useDeleteStudio } from "./api";
import { Consequences } from "./Consequences";

function DeleteStudioSheet({ onClose }: { onClose(): void }): ReactNode {
  const { studio, words } = useStudio();
  const deleteStudio = useDeleteStudio();
  const refreshAccount = useRefreshAccount();
  const form = useEntryForm({
    schema: accountRoutes.deleteStudio.input,
    defaults: { name: "" },
    async onSubmit(values) {
      await deleteStudio(values);
      await refreshAccount().catch(ignoreFailure);
      showToast(`${studio.name} is deleted`);
      goHome();
    },
  });
  return (
    <Sheet title={`Delete ${studio.name}?`} lead="This cannot be undone." onClose={onClose}>
      <Consequences
        effects={[
          {
            icon: "trash-2",
            text: `Its schedule, ${words.clients}, passes, payments and payroll are erased. Export them first if you need them for your books.`,
          },
          { icon: "globe", text: "Its website and bots stop at once." },
          {
            icon: "mail",
            text: `${words.Clients} who use Studiolo and have an upcoming booking get an e-mail.`,
          },
        ]}
      />
      <TextField form={form} name="name" label="Type the studio’s name to confirm" kind="exact" />
      <SubmitButton form={form} label="Delete the studio for good" kind="danger" />
    </Sheet>
  );
}

/** For the managers of the active studio. */
export function StudioDataCard(): ReactNode {
  const { studio, isOwner } = useStudio();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card title="Studio data">
      <Text ink="second">The records of {studio.name} are yours to take along at any time.</Text>
      <SideBySide>
        <ExportButton kind="studio" />
        {isOwner && (
          <Button
            label="Delete studio"
            icon="trash-2"
            kind="danger"
            small
            onPress={() => setIsDeleting(true)}
          />
        )}
      </SideBySide>
      {isDeleting && <DeleteStudioSheet onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}
