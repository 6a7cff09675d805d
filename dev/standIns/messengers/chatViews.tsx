import type { ReactNode } from "react";
import type { ChatLine, LocalBot } from "./LocalBot";
import type { ChatAction } from "./personActs";
import { sampleBotToken } from "./sampleTokens";
import { botPlatforms, platformNames } from "@studiolo/contract/bots/platforms";

const samplePeople = [1, 2, 3];

const titleOf = ({ platform, username }: LocalBot): string => `${platformNames[platform]} · @${username}`;

function ActionButton({
  label,
  ...fields
}: {
  label: string;
  action: ChatAction;
  value?: string;
}): ReactNode {
  return (
    <form method="post" style={{ display: "inline-block", margin: "4px 8px 4px 0" }}>
      <input type="hidden" name="value" value={fields.value} />
      <button name="action" value={fields.action}>
        {label}
      </button>
    </form>
  );
}

export function BotList({ bots }: { bots: LocalBot[] }): ReactNode {
  return (
    <>
      <p>
        Telegram and VK, played on this machine. Where the app offers to open the messenger, copy its start
        message instead, and send it in one of these chats.
      </p>
      {bots.map((bot) => (
        <article key={titleOf(bot)}>
          <h2>{titleOf(bot)}</h2>
          {samplePeople.map((person) => (
            <a
              key={person}
              href={`/dev/chat/${bot.platform}/${bot.username}/${person}`}
              style={{ marginRight: 16 }}
            >
              Chat {person}
            </a>
          ))}
        </article>
      ))}
      <article>
        <h2>Sample tokens for the Bots screen</h2>
        {botPlatforms.map((platform) => (
          <p key={platform}>
            {platformNames[platform]}:{" "}
            <code>{sampleBotToken(platform, `sample_${bots.length + 1}_bot`)}</code>
          </p>
        ))}
      </article>
    </>
  );
}

export function Line({ line: { from, text, button } }: { line: ChatLine }): ReactNode {
  return (
    <article style={from === "bot" ? { marginRight: 32 } : { marginLeft: 32 }}>
      <small>{from === "bot" ? "Bot" : "You"}</small>
      <p style={{ margin: 0 }}>{text}</p>
      {button && <ActionButton label={button.label} action="press" value={button.data} />}
    </article>
  );
}

/** The messages refresh in a frame of their own, so that typing is not lost. */
export function Chat({
  bot,
  isBlocked,
  path,
}: {
  bot: LocalBot;
  isBlocked: boolean;
  path: string;
}): ReactNode {
  const isDown = bot.trouble === "down";
  return (
    <>
      <form method="post" style={{ display: "flex", gap: 8, marginBottom: 8 }}>
        <input
          name="value"
          aria-label="Message"
          placeholder={`To @${bot.username}`}
          required
          autoFocus
          autoComplete="off"
          style={{ flex: 1, minWidth: 0 }}
        />
        <button name="action" value="say">
          Send
        </button>
      </form>
      <ActionButton
        label={isBlocked ? "Unblock the bot" : "Block the bot"}
        action={isBlocked ? "unblock" : "block"}
      />
      <ActionButton
        label={isDown ? "End the outage" : "Start an outage"}
        action="trouble"
        value={isDown ? "none" : "down"}
      />
      <ActionButton label="Revoke its token" action="revoke" />
      <a href="/dev/chat">All bots</a>
      <iframe
        title="Messages"
        src={`${path}/messages`}
        style={{ width: "100%", height: "70vh", border: 0 }}
      />
    </>
  );
}
