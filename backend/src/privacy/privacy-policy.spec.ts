import { describe, expect, it } from 'vitest';
import { renderPlainText } from '../html/render-document.ts';
import { buildPrivacyPolicy } from './privacy-policy.ts';

const CONFIG = {
  PUBLIC_URL: 'https://api.example.com',
  MAIL_FROM: 'Day By Day Trip <hello@example.com>',
  ANTHROPIC_API_KEY: 'key',
};

function renderPolicy(settings = {}) {
  return renderPlainText(buildPrivacyPolicy({ ...CONFIG, ...settings }));
}

describe('the privacy policy', () => {
  it.each(['we send Anthropic your message', 'Google Maps draws the maps'])(
    'says that %s',
    (text) => {
      expect(renderPolicy()).toContain(text);
    },
  );

  it('says that nothing goes to Anthropic from a server without a key', () => {
    expect(renderPolicy({ ANTHROPIC_API_KEY: undefined })).toContain('nothing goes to Anthropic');
  });

  it('names the operator and the contact of the settings', () => {
    const text = renderPolicy({ OPERATOR_NAME: 'Trips Ltd', CONTACT_EMAIL: 'help@example.com' });

    expect(text).toContain('run by Trips Ltd (“we”). You can reach us at help@example.com.');
  });

  it("names the server's host and the sender's address without those settings", () => {
    expect(renderPolicy()).toContain(
      'api.example.com (“we”). You can reach us at hello@example.com.',
    );
  });
});
