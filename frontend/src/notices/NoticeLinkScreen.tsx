import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { toFailure, type Failure } from "../api/failure";
import { ConfirmByEmail } from "../auth/ConfirmByEmail";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { goHome, useParams } from "../navigation/goTo";
import { useMarkNoticeRead } from "./api";
import { payloadOf, useOpenNotice } from "./useOpenNotice";

/** Where the link in a mail or a bot's message lands. It passes on to the notice's subject. */
export function NoticeLinkScreen(): ReactNode {
  const { noticeId } = useParams<"NoticeLink">();
  const markRead = useMarkNoticeRead();
  const openNotice = useOpenNotice();
  const [failure, setFailure] = useState<Failure>();

  function follow(): Promise<void> {
    return markRead({ noticeId }).then(
      (notice) => {
        goHome();
        return openNotice(payloadOf(notice));
      },
      (error: unknown) => setFailure(toFailure(error)),
    );
  }

  const followOnArrival = useEffectEvent(follow);
  useEffect(() => void followOnArrival(), [noticeId]);

  return (
    <Page area="Account" title="Notification" narrow>
      <Loaded reading={{ data: undefined, failure, isFetching: !failure, refetch: follow }}>
        {() => null}
      </Loaded>
      {failure?.kind === "refused" && <ConfirmByEmail />}
    </Page>
  );
}
