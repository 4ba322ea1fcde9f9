const CODE_PATTERN = /[A-Z2-9]{4,5}-[A-Z2-9]{4,5}/;

/** Returns the invite or reset code of the latest message to `email`, if one has arrived. */
export async function readLatestCode(inboxUrl: string, email: string): Promise<string | undefined> {
  const response = await fetch(`${inboxUrl}/messages`);
  const messages = (await response.json()) as { to: string[]; text: string }[];
  return messages.findLast((message) => message.to.includes(email))?.text.match(CODE_PATTERN)?.[0];
}
