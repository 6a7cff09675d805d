import { managerOnly, staffOnly, type AccessRows } from "../answers";

const holiday = ({ trainer }) => ({ staffId: trainer.staffId, from: "2027-03-08", to: "2027-03-12" });

export const rows: AccessRows = {
  listFreeTime: {
    answers: staffOnly(),
    request: ({ trainer }) => ({ from: "2027-03-01", to: "2027-03-07", trainerId: trainer.staffId }),
  },
  getWorkingHours: { answers: staffOnly(), request: ({ trainer }) => ({ staffId: trainer.staffId }) },
  setWorkingHours: {
    answers: managerOnly(),
    request: ({ trainer }) => ({
      staffId: trainer.staffId,
      week: [{ weekday: 1, from: "10:00", to: "18:00" }],
    }),
  },
  addTimeOff: { answers: managerOnly(201), request: holiday },
  removeTimeOff: {
    answers: managerOnly(),
    request: async (scene) => ({ timeOffId: (await scene.manager.addTimeOff(holiday(scene))).id }),
  },
};
