import type { BotPlatform } from "@studiolo/contract/bots/platforms";
import type { IconName } from "../components/Icon";

export const platformIcons: Record<BotPlatform, IconName> = { telegram: "send", vk: "message-square" };
