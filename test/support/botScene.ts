import { connectSampleBot, linkSampleChat } from "../../dev/standIns/messengers/chatClient";

export const codeIn = ({ text }) => /^\d{6}/.exec(text)?.[0];

/** A studio with a bot on the local messengers, and a client whose chat is linked to it. */
export async function botScene(server, platform, studioDetails = {}) {
  const studio = await server.openStudio(studioDetails);
  const client = await studio.addClient("Clara Brandt");
  const bot = await connectSampleBot(studio.manager, platform);
  const chat = await linkSampleChat(server.url, client, bot);

  /** The whole sign-in through a linked chat. */
  async function signInByBot(through = chat) {
    const { secret, link } = await server.visitor.sendCode({ botId: bot.id });
    const { token } = await server.visitor.verifyCode({
      secret,
      code: codeIn(await through.ask("say", link)),
    });
    return { ...client.with({ token }), token };
  }

  return { studio, manager: studio.manager, client, bot, chat, signInByBot };
}
