import { randomBytes } from "node:crypto";
import { connectSampleBot } from "../../../dev/standIns/messengers/chatClient";
import { sampleBotToken } from "../../../dev/standIns/messengers/sampleTokens";
import { anyone, emailSignIn, managerOnly, type AccessRows } from "../answers";

const connectedBot = async ({ manager }) => ({ botId: (await connectSampleBot(manager, "telegram")).id });

export const rows: AccessRows = {
  listBots: { answers: managerOnly(), request: (scene) => connectedBot(scene).then(() => ({})) },
  connectBot: {
    answers: managerOnly(201),
    request: () => ({ platform: "vk", token: sampleBotToken("vk", randomBytes(6).toString("hex")) }),
  },
  disconnectBot: { answers: managerOnly(), request: connectedBot },
  findBots: { answers: anyone(), request: (scene) => connectedBot(scene).then(() => ({ query: "lotus" })) },
  listMyBots: { answers: emailSignIn(), request: (scene) => connectedBot(scene).then(() => ({})) },
  startBotLink: { answers: emailSignIn(), request: connectedBot },
  unlinkBot: { answers: emailSignIn(), request: connectedBot },
};
