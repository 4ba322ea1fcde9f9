export const INVITE_OR_RESET_CODE = /^[A-Z2-9]{5}-[A-Z2-9]{5}$/m;
export const CONFIRMATION_CODE = /^[A-Z2-9]{3}-[A-Z2-9]{3}$/m;

interface Message {
  to: string[];
  text: string;
}

/** Returns the latest match of `pattern` in the messages to `email`. */
export function findLatestCode(
  messages: Message[],
  email: string,
  pattern: RegExp,
): string | undefined {
  return messages
    .filter(({ to }) => to.includes(email))
    .flatMap(({ text }) => pattern.exec(text)?.[0] ?? [])
    .at(-1);
}

export async function readLatestCode(
  inboxUrl: string,
  email: string,
  pattern = INVITE_OR_RESET_CODE,
): Promise<string | undefined> {
  const response = await fetch(`${inboxUrl}/messages`);
  return findLatestCode((await response.json()) as Message[], email, pattern);
}
