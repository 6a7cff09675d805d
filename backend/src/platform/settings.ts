import { z } from "zod";
import { StartupError } from "./StartupError";

export interface Settings {
  databaseUrl: string;
  port: number;
  /** The interface to listen on; all of them when absent. */
  host?: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  trustProxy: number;
  secretKey: string;
  /** The web app may send crash reports to this origin. */
  sentryOrigin?: string;
}

export interface MailSettings {
  smtpUrl: string;
  mailFrom: string;
}

/** Where the messengers' APIs are, without a trailing slash. */
export interface MessengerRoots {
  telegram: string;
  vk: string;
}

const webAddress = z.url({ protocol: /^https?$/, abort: true });

const advice = {
  DATABASE_URL: "your PostgreSQL address, like postgres://user:password@host/studiolo",
  PORT: "a port number from 1 to 65535",
  LISTEN_ADDRESS: "one of this machine's IP addresses, like 127.0.0.1, or leave it unset",
  PUBLIC_URL: "the address that people reach, with no path, like https://studiolo.example.com",
  TRUST_PROXY: "the number of proxies in front of the server, like 1",
  SMTP_URL: "your mail server, like smtp://user:password@host:587",
  MAIL_FROM: "the sender of sign-in codes, like hello@example.com",
  SECRET_KEY: "a random string of 32 characters or more",
  TELEGRAM_API_URL: "the address of your own Bot API server or relay, or leave it unset",
  VK_API_URL: "the address of your relay to VK's API, or leave it unset",
  SENTRY_DSN: "the DSN of your Sentry project, or leave it unset",
};

const environment = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
    PORT: z.coerce.number().int().min(1).max(65535).default(4000),
    LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()]).optional(),
    PUBLIC_URL: webAddress.refine((url) => new URL(url).pathname === "/"),
    TRUST_PROXY: z.coerce.number().int().min(0).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes("@"),
    SECRET_KEY: z.string().min(32),
    TELEGRAM_API_URL: webAddress.default("https://api.telegram.org"),
    VK_API_URL: webAddress.default("https://api.vk.ru"),
    SENTRY_DSN: z.url().optional(),
  })
  // Behind a proxy, a wrong count would put every visitor under one rate limit.
  .refine((env) => env.TRUST_PROXY !== undefined || !/^https:/i.test(env.PUBLIC_URL), {
    path: ["TRUST_PROXY"],
  });

export function readSettings(
  source: Record<string, string | undefined>,
): Settings & MailSettings & { messengerRoots: MessengerRoots } {
  const given = Object.entries(source).filter(([, value]) => value !== "");
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const variable = error.issues[0]?.path[0] as keyof typeof advice;
    throw new StartupError(`Set ${variable} to ${advice[variable]}.`);
  }
  return {
    databaseUrl: env.DATABASE_URL,
    port: env.PORT,
    host: env.LISTEN_ADDRESS,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    trustProxy: env.TRUST_PROXY ?? 0,
    secretKey: env.SECRET_KEY,
    sentryOrigin: env.SENTRY_DSN && new URL(env.SENTRY_DSN).origin,
    messengerRoots: {
      telegram: env.TELEGRAM_API_URL.replace(/\/$/, ""),
      vk: env.VK_API_URL.replace(/\/$/, ""),
    },
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
  };
}
