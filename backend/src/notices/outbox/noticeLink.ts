import type { Settings } from "../../platform/settings";

/** The address that opens a notice's subject in the app, in the right studio and mode. */
export function noticeLink({ publicUrl }: Settings, { noticeId }: { noticeId: string }): string {
  return `${publicUrl}/app/notifications/${noticeId}`;
}
