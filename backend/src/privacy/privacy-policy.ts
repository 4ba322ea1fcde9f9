import { INVITE_TTL_DAYS, RETENTION_DAYS } from '@daybyday/core';
import { DELETED_MEMBER_NAME } from '../account/account-deletion.service.ts';
import type { AppConfig } from '../config/app-config.ts';
import type { Block, TextDocument } from '../html/render-document.ts';
import { REPORT_RETENTION_DAYS } from '../reports/reports.service.ts';
import { describeOperator } from './contact-page.ts';

// Each statement describes the code. Update it with any change to what is stored, kept or sent.

function buildSection(heading: string, paragraphs: string[]): Block[] {
  return [
    { kind: 'heading', text: heading },
    ...paragraphs.map((text): Block => ({ kind: 'paragraph', text })),
  ];
}

const STORAGE_SECTION = buildSection('What we store', [
  'Your account: your name, email address and sign-ins, with a hash of your password or the id of your Apple or Google account. With a password we also keep a hash of a random id for each phone that signed in, and with Apple an encrypted token that lets us revoke the sign-in.',
  'Your trips: everything you and your companions put in them, such as dates, places, events, notes, bookings, comments, votes, lists, expenses, photos and tickets, and who changed what and when. That includes the addresses you invite and the names you add to a budget.',
  'Your conversations with the guide, the files you send it, and how many requests you make each day.',
  'We remove the recorded location from the pictures you upload. Other files are stored as they are.',
  'To slow down abuse we count attempts, such as sign-ins, under a hash of the network address or email address, for up to a day. Our server logs the kind, result and duration of each request, but not who made it or what it held. Place searches are answered by our own server and are not stored.',
]);

const VISIBILITY_SECTION = buildSection('Who can see it', [
  "A trip's members see the trip, and each other's names and email addresses. They don't see your conversation with the guide or your personal packing items. They see a file that you sent to the guide only once it is kept as a ticket.",
  `A trip has no public link until a member creates one. Anyone who has the link to its web page or calendar feed sees the trip's title and dates and each event's title, times and places, and so does a calendar service that subscribes to it. An invite shows the trip's title and its owner's name, and lets whoever has it join for ${INVITE_TTL_DAYS} days. Each link can be revoked in the app.`,
  'As the operator, we have access to what our server stores. When a comment, a photo or a reply of the guide is reported, we see it, who reported it and who added it.',
]);

const ANTHROPIC_PARAGRAPHS = [
  "The guide's answers come from Claude, an AI model run by Anthropic. The app asks you before your first request, and you can stop sharing in Settings.",
  "With each request we send Anthropic your message, the recent conversation and the trip: its title, description, dates, preferences, events, notes, bookings with their codes and seats, and saved places with their number of votes. We don't send its members, comments, expenses or photos. A companion who uses the guide sends the same, including what you added to the trip.",
  'The text, PDFs and pictures of a booking that you send also go to Anthropic, with any names in them, unless our own server finds all its details in a pass, a barcode, a calendar file or similar data. Anthropic keeps what it receives under its own terms.',
];

const NO_MODEL_PARAGRAPHS = [
  'The guide can use Claude, an AI model run by Anthropic, and the app asks for your agreement first. That is turned off on this server, so nothing goes to Anthropic: our own server drafts your trips and reads your bookings.',
];

const RECIPIENTS_SECTION = buildSection('Other companies', [
  'Google Maps draws the maps in the app. Google receives your network address, the area you look at, and information about your phone and your use of the map, under its own privacy policy. Directions and map links open Google Maps or Apple Maps with that place.',
  'Apple or Google learns that you use the app if you sign in with them, and gives us your name and email address.',
  'Our email provider delivers invites and the codes that confirm an address or reset a password.',
]);

const PHONE_SECTION = buildSection('On your phone', [
  "The app keeps your trips, tickets and photos on your phone so that they work offline. That copy stays when you sign out, and is left out of the phone's backups. Deleting your account removes it from the phones where you are signed in; elsewhere, uninstall the app.",
  'The app never asks for your location or contacts, and reads only the photos and files you choose. When you add a trip to your calendar or remove it, the app reads the calendar to find its own entries, and sends us none of it. The entries hold places, notes and booking codes, and your calendar account may sync them.',
]);

const RETENTION_SECTION = buildSection('How long we keep it', [
  `We keep your account and trips until they are deleted. What is deleted in a trip, and the earlier value of what is edited, is kept for ${RETENTION_DAYS} days so that it can be restored, and is then erased. If two edits conflict, the replaced value is kept for its author to review. Deleting a trip erases it at once. Leaving a trip deletes your conversation with the guide about it.`,
  `Deleting your account erases your profile, your conversations with the guide and the trips you own, at once. What you added to other people's trips stays there, under the name “${DELETED_MEMBER_NAME}”, and so does an invite to your address that you never accepted. We keep the random id of a deleted account or trip, so that it is deleted again if we restore a backup.`,
  `A report keeps a copy of the comment or photo for ${REPORT_RETENTION_DAYS} days, even if the original, its trip or its author's account is deleted.`,
  'A backup of our server holds what was stored when it was taken, until we delete that backup.',
]);

const CHOICES_SECTION = buildSection('Your choices', [
  'In Settings you can change your name, export your trips, conversations and files, stop sharing with the guide, and delete your account. For any other request about your data, write to us.',
]);

export function buildPrivacyPolicy(config: AppConfig): TextDocument {
  const guideParagraphs = config.ANTHROPIC_API_KEY ? ANTHROPIC_PARAGRAPHS : NO_MODEL_PARAGRAPHS;
  return {
    title: 'Privacy policy',
    blocks: [
      { kind: 'paragraph', text: describeOperator(config) },
      {
        kind: 'paragraph',
        text: 'We use your data to sync your trips, share them with the people you choose, and keep your account secure. The app has no advertising and no analytics of ours.',
      },
      ...STORAGE_SECTION,
      ...VISIBILITY_SECTION,
      ...buildSection('The guide and Anthropic', guideParagraphs),
      ...RECIPIENTS_SECTION,
      ...PHONE_SECTION,
      ...RETENTION_SECTION,
      ...CHOICES_SECTION,
      {
        kind: 'link',
        text: 'How to delete your account',
        url: `${config.PUBLIC_URL}/delete-account`,
      },
      { kind: 'link', text: 'Contact us', url: `${config.PUBLIC_URL}/contact` },
    ],
  };
}
