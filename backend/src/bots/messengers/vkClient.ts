import { z } from "zod";
import { callVk, vkVersion, type VkParameters } from "./callVk";
import { MessengerFault, type BotClient, type BotIdentity, type BotMessage, type Webhook } from "./Messenger";

const neededRights = ["messages", "manage"];
const botFeatures = { messages: 1, bots_capabilities: 1, bots_start_button: 1 };
const wantedEvents = { message_new: 1, message_event: 1, message_allow: 1, message_deny: 1 };
const largestRandomId = 2 ** 31 - 1;

const answers = {
  rights: z.object({ permissions: z.array(z.object({ name: z.string() })) }),
  community: z.object({ groups: z.tuple([z.object({ id: z.int(), screen_name: z.string() })]) }),
  confirmation: z.object({ code: z.string() }),
  newServer: z.object({ server_id: z.int() }),
  servers: z.object({ items: z.array(z.object({ id: z.int(), url: z.string(), status: z.string() })) }),
};

function keyboardOf({ label, data }: NonNullable<BotMessage["button"]>): string {
  const action = { type: "callback", label, payload: JSON.stringify({ data }) };
  return JSON.stringify({ inline: true, buttons: [[{ action }]] });
}

export function vkClient(apiRoot: string, token: string): BotClient {
  const vk = { apiRoot, token };

  async function order(method: string, parameters: VkParameters): Promise<void> {
    await callVk(vk, method, parameters, z.unknown());
  }

  async function checkRights(): Promise<void> {
    const { permissions } = await callVk(vk, "groups.getTokenPermissions", {}, answers.rights);
    const hasRights = neededRights.every((right) => permissions.some(({ name }) => name === right));
    if (!hasRights) throw new MessengerFault("lacks_rights");
  }

  async function ownServers(bot: BotIdentity, { url }: Webhook): Promise<{ id: number; status: string }[]> {
    const { items } = await callVk(
      vk,
      "groups.getCallbackServers",
      { group_id: bot.externalId },
      answers.servers,
    );
    return items.filter((server) => server.url.startsWith(url));
  }

  async function removeServers(bot: BotIdentity, servers: { id: number }[]): Promise<void> {
    for (const { id } of servers) {
      await order("groups.deleteCallbackServer", { group_id: bot.externalId, server_id: id });
    }
  }

  return {
    removeWebhook: async (bot, webhook) => removeServers(bot, await ownServers(bot, webhook)),
    async identify() {
      const [, { groups }] = await Promise.all([
        checkRights(),
        callVk(vk, "groups.getById", {}, answers.community),
      ]);
      const [community] = groups;
      return { externalId: String(community.id), username: community.screen_name };
    },
    async addWebhook(bot, webhook) {
      const group = { group_id: bot.externalId };
      const [, { code }, earlierCopies] = await Promise.all([
        order("groups.setSettings", { ...group, ...botFeatures }),
        callVk(vk, "groups.getCallbackConfirmationCode", group, answers.confirmation),
        ownServers(bot, webhook).catch(() => []),
      ]);
      // VK asks for the code before the bot is stored, so the address itself carries it.
      const server = { url: `${webhook.url}/${code}`, title: "Studiolo", secret_key: webhook.secret };
      const added = await callVk(vk, "groups.addCallbackServer", { ...group, ...server }, answers.newServer);
      await order("groups.setCallbackSettings", {
        ...group,
        ...added,
        ...wantedEvents,
        api_version: vkVersion,
      });
      // A community holds 10 servers, so an earlier copy goes. If it stays, its updates are only repeats.
      await removeServers(bot, earlierCopies).catch(() => undefined);
    },
    hasWebhook: async (bot, webhook) =>
      (await ownServers(bot, webhook)).some(({ status }) => status !== "failed"),
    send: (chatId, { text, button }, serial) =>
      order("messages.send", {
        peer_id: chatId,
        random_id: serial === undefined ? 0 : (serial % largestRandomId) + 1,
        message: text,
        keyboard: button && keyboardOf(button),
        dont_parse_links: 1,
        disable_mentions: 1,
      }),
    answerPress: (chatId, pressId) =>
      order("messages.sendMessageEventAnswer", { event_id: pressId, user_id: chatId, peer_id: chatId }),
  };
}
