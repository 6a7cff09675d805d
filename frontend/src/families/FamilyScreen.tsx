import type { FamilyMember } from "@studiolo/contract/families/routes";
import { useState, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Column, SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { StatTile, StatTiles } from "../components/StatTile";
import { MyPasses } from "../passes/MyPasses";
import { useStudio } from "../store/hooks";
import { useFamily } from "./api";
import { ChildSheet } from "./ChildSheet";
import { FamilyMemberCard } from "./FamilyMemberCard";
import { IsThisYou } from "./IsThisYou";

function Members({
  members,
  onEdit,
}: {
  members: FamilyMember[];
  onEdit(child: FamilyMember): void;
}): ReactNode {
  return (
    <Column gap="base">
      {members.map((member) =>
        member.isUnsure ? (
          <IsThisYou key={member.id} card={member} />
        ) : (
          <FamilyMemberCard key={member.id} member={member} onEdit={() => onEdit(member)} />
        ),
      )}
      {members.every((member) => member.isOwn) && (
        <Card>
          <Blank
            icon="users"
            title="No children yet"
            text="Add a child to book for them from your account. They need no e-mail or phone of their own."
          />
        </Card>
      )}
    </Column>
  );
}

export function FamilyScreen(): ReactNode {
  const { studio, money } = useStudio();
  const family = useFamily({});
  const [editing, setEditing] = useState<{ child?: FamilyMember }>();
  const add = { label: "Add a child", icon: "plus", onPress: () => setEditing({}) } as const;

  return (
    <Page area={studio.name} title="Family" action={add} onRefresh={family.refetch}>
      <Loaded reading={family}>
        {({ items, due }) => (
          <SideBySide>
            <Members members={items} onEdit={(child) => setEditing({ child })} />
            <Column gap="base">
              <StatTiles>
                <StatTile
                  label="Total due"
                  value={money(due)}
                  detail={due > 0 ? "To pay at the studio" : "Nothing to pay"}
                  tone={due > 0 ? "caution" : "good"}
                />
              </StatTiles>
              <MyPasses studioId={studio.id} />
            </Column>
          </SideBySide>
        )}
      </Loaded>
      {editing && (
        <ChildSheet
          child={editing.child}
          mayBeHolder={!family.data?.items.some((member) => member.isOwn)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
