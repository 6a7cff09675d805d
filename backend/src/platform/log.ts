import { pino, type DestinationStream, type Logger } from "pino";

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  /** A mail server's. */
  responseCode?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Messages are left out: drivers put query values, addresses and tokens in them. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as Partial<LoggedError>;
  const trace = error.stack?.replace(error.message, "") ?? "";
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: trace.match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause ? withoutMessage(error.cause) : undefined,
  };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: withoutMessage } }, destination);
}
