import type { AppConfig } from '../config/app-config.ts';
import type { TextDocument } from '../html/render-document.ts';
import { getContactAddress } from '../mail/contact-address.ts';

export function describeOperator(config: AppConfig): string {
  const name = config.OPERATOR_NAME ?? `the operator of ${new URL(config.PUBLIC_URL).hostname}`;
  return `Day By Day Trip is run by ${name} (“we”). You can reach us at ${getContactAddress(config)}.`;
}

export function buildContactPage(config: AppConfig): TextDocument {
  return {
    title: 'Contact us',
    blocks: [
      { kind: 'paragraph', text: describeOperator(config) },
      { kind: 'button', text: 'Write an email', url: `mailto:${getContactAddress(config)}` },
      { kind: 'heading', text: 'Something offensive in a trip?' },
      {
        kind: 'paragraph',
        text: "Tap the flag beside the comment, the photo or the guide's reply to report it to us. On People, you can leave a trip, and its owner can remove anyone.",
      },
      { kind: 'link', text: 'Privacy policy', url: `${config.PUBLIC_URL}/privacy` },
    ],
  };
}
