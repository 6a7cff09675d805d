import { anySignIn, emailSignIn, type AccessRows } from "../answers";

export const rows: AccessRows = {
  listNotices: { answers: anySignIn() },
  getUnreadNotices: { answers: anySignIn() },
  markNoticeRead: {
    answers: { ...anySignIn(404), trainer: 200 },
    request: async ({ trainer }) => ({ noticeId: (await trainer.listNotices()).items[0].id }),
  },
  markAllNoticesRead: { answers: anySignIn() },
  getNoticeSwitches: { answers: emailSignIn() },
  setNoticeSwitch: { answers: emailSignIn(), request: () => ({ group: "reminders", isOn: false }) },
  savePushToken: { answers: emailSignIn(), request: () => ({ token: "device" }) },
};
