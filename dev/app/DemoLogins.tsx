import { capitalised } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Button } from "../../frontend/src/components/Button";
import { Card } from "../../frontend/src/components/Card";
import { Row } from "../../frontend/src/components/layout";
import { useAppServices } from "../../frontend/src/device/services";
import { signIn } from "../../frontend/src/store/account";
import { useAppDispatch } from "../../frontend/src/store/hooks";
import { demoLogins } from "../demo/logins";
import { signInByMailbox } from "../signInByMailbox";

export function DemoLogins(): ReactNode {
  const dispatch = useAppDispatch();
  const { serverUrl } = useAppServices();
  return (
    <Card title="Try the sample studios as">
      <Row wrap>
        {Object.entries(demoLogins).map(([role, { email }]) => (
          <Button
            key={role}
            label={capitalised(role)}
            kind="secondary"
            grow
            onPress={async () => dispatch(signIn(await signInByMailbox(serverUrl, email)))}
          />
        ))}
      </Row>
    </Card>
  );
}
