import type { BookingWarning } from '@daybyday/core';
import { removeCarrierCode } from '../../text/find-codes.ts';
import { hasConcept, type Term } from '../../vocabulary/find-terms.ts';
import { findTokens, isOverlapping, type Line, type Token } from '../document/document.ts';
import {
  findLineAbove,
  hasWord,
  includesConcept,
  isLabel,
  listLabelTerms,
  listPrecedingTerms,
  slicePhrase,
} from '../document/labels.ts';
import { findBest } from '../find-best.ts';

/** How surely a label introduces the code that the traveller will be asked for. */
const RANKS = { none: 0, unlabeled: 1, ticket: 2, order: 3, booking: 4, bookingCode: 5 };

export interface CodeToken extends Token {
  rank: number;
}

const CODE =
  /(?<![\p{L}\d+]|\d[.,])(?:\d{2,4}(?: \d{3,4}){1,3}(?![\d.,:/-]\d)|[A-Z\d]{1,20}(?:[-./_][A-Z\d]{1,20}){0,4})(?![\p{L}\d])/giu;
const SPACED_CODE = /\b[A-Z]{1,4}(?: \d[\d/-]{1,12}\d){1,3}\b/g;
const PHONE_NUMBER = /^0\d+ [\d ]+$/;
const AMOUNT_OR_COUNT = /^(?:\d+\.\d\d|20[2-4]\d|\d+-?(?:st|nd|rd|th|kg|km|min|[a-z]{4,}))$/;
/** Letters and digits that are mixed as in a record locator, and not as in a flight number. */
const DISTINCTIVE_CODE = /^(?![A-Z\d]{2,3}\d{1,4}$)(?=.*\d)(?=.*[A-Z].*[A-Z])[A-Z\d-]{6,16}$/;
const MAX_LABEL_TERMS = 4;
const LETTER_CODE = /^(?:[a-z]{5,10}|[a-z]{2,4}-[a-z]{3,8})$/i;
const SERVICE_NUMBER = /^(?:[A-Z]{0,3}|[A-Z]\d|\d[A-Z])-?\d{1,5}$/i;
const RECORD_LOCATOR = /^(?=.*[A-Z])[A-Z\d]{6,7}$/;

function rankLabel(terms: readonly Term[]): number {
  // The noun nearest to the value tells what it numbers, as in "booking PIN" and "hotel booking".
  const noun = terms.find(
    (term) =>
      !hasConcept(term, 'number') &&
      hasConcept(
        term,
        'code',
        'booking',
        'order',
        'ticket',
        'otherNumber',
        'service',
        'total',
        'seat',
        'person',
      ),
  );
  const hasNumber = includesConcept(terms, 'number');
  if (!noun) {
    const numberRank = hasNumber ? RANKS.unlabeled : RANKS.none;
    return includesConcept(terms, 'booking') ? RANKS.booking : numberRank;
  }
  if (hasConcept(noun, 'code', 'booking')) {
    return hasNumber || hasConcept(noun, 'code') ? RANKS.bookingCode : RANKS.booking;
  }
  if (
    hasConcept(noun, 'order') ||
    (includesConcept(terms, 'booking') &&
      hasNumber &&
      !hasConcept(noun, 'otherNumber') &&
      noun !== terms[0])
  ) {
    return RANKS.order;
  }
  return hasConcept(noun, 'ticket') ? RANKS.ticket : RANKS.none;
}

/** Also finds the label in "Your booking reference for Lisbon is K7P2QX" and "K7P2QX is your PNR". */
function rankToken(lines: readonly Line[], token: Token): number {
  const line = lines[token.lineIndex];
  // In "bus ticket" and "billet de bus" alike, a long number is the ticket's.
  const labelTerms = listLabelTerms(lines, token).filter(
    (term) => SERVICE_NUMBER.test(token.value) || !hasConcept(term, 'service'),
  );
  const rank = rankLabel(labelTerms);
  const before = slicePhrase(line, 0, token.index);
  const isOtherNumber = includesConcept(
    labelTerms,
    'otherNumber',
    'service',
    'total',
    'seat',
    'offer',
  );
  if (rank > RANKS.unlabeled || isOtherNumber) {
    return rank;
  }
  const isAnnounced = /(?::| is| ist| lautet| est| es| è| é) +$/.test(before.text);
  const isDistinctive = DISTINCTIVE_CODE.test(token.value) || before.text.endsWith('#');
  const sentence = isDistinctive ? line : before;
  const hasCodeLabel = sentence.terms.some(
    ({ endIndex }) =>
      rankLabel(listPrecedingTerms(sentence, endIndex).slice(0, MAX_LABEL_TERMS)) ===
      RANKS.bookingCode,
  );
  if ((isAnnounced || isDistinctive) && hasCodeLabel) {
    return RANKS.bookingCode;
  }
  return isDistinctive ? RANKS.unlabeled : rank;
}

/** Tells whether `token` is the whole value of a field, beside its label or below it. */
function isFieldValue(lines: readonly Line[], { lineIndex, index, endIndex }: Token): boolean {
  const { text } = lines[lineIndex];
  const lineAbove = findLineAbove(lines, lineIndex);
  const isAfterLabel = hasWord(text.slice(0, index))
    ? /(?:[:#] *| {2})$/.test(text.slice(0, index))
    : lineAbove !== undefined && isLabel(lineAbove);
  return isAfterLabel && !/^ ?[\p{L}:]/u.test(text.slice(endIndex));
}

/** A code of letters looks like a word, so it must stand out from the words around it. */
function isLetterCode(lines: readonly Line[], token: CodeToken): boolean {
  const { text, terms } = lines[token.lineIndex];
  const isTerm = isOverlapping(
    token,
    terms.filter(({ key }) => key.length > 3),
  );
  if (!LETTER_CODE.test(token.value) || isTerm || !isBookingCode(token)) {
    return false;
  }
  const isField = isFieldValue(lines, token);
  const isSpecific = token.rank === RANKS.bookingCode;
  if (token.value !== token.value.toUpperCase()) {
    return isField && isSpecific && text === text.toLowerCase();
  }
  const isAfterLowerCase = /\p{Ll}/u.test(text.slice(0, token.index));
  const evidence = [isField, isSpecific, RECORD_LOCATOR.test(token.value)];
  return isAfterLowerCase || evidence.filter(Boolean).length > 1;
}

function isCode(lines: readonly Line[], token: CodeToken): boolean {
  const { value, rank } = token;
  const minLength = rank >= RANKS.order ? 4 : 5;
  return (
    rank > RANKS.none &&
    value.length >= minLength &&
    !AMOUNT_OR_COUNT.test(value) &&
    (rank === RANKS.bookingCode || !PHONE_NUMBER.test(value)) &&
    (/\d/.test(value) || isLetterCode(lines, token))
  );
}

function listCandidates(lines: readonly Line[], line: Line): Token[] {
  const spacedCodes = findTokens(line, SPACED_CODE).filter(
    (token) =>
      !isOverlapping(token, line.terms) &&
      rankLabel(listLabelTerms(lines, token)) === RANKS.bookingCode,
  );
  const otherCodes = findTokens(line, CODE).filter((token) => !isOverlapping(token, spacedCodes));
  return [...spacedCodes, ...otherCodes];
}

/** Finds what may be a confirmation code, in upper case and in order. */
export function findCodes(lines: readonly Line[]): CodeToken[] {
  return lines
    .flatMap((line) => listCandidates(lines, line))
    .filter(({ value }) => value.length >= 4 && !/^[A-Z][a-z]+$/.test(value))
    .map((token) => ({
      ...token,
      value: removeCarrierCode(token.value),
      rank: rankToken(lines, token),
    }))
    .filter((token) => isCode(lines, token))
    .map((token) => ({ ...token, value: token.value.toUpperCase() }));
}

export function isLabeledCode({ rank }: CodeToken): boolean {
  return rank > RANKS.unlabeled;
}

export function isBookingCode({ rank }: CodeToken): boolean {
  return rank >= RANKS.order;
}

/** Chooses the best labelled of `codes`. For a journey, a carrier's locator beats an agency's number. */
export function chooseCode(
  codes: readonly CodeToken[],
  isJourney = false,
): { confirmationCode?: string; warnings: BookingWarning[] } {
  const code = findBest(codes, (token) =>
    isJourney && isBookingCode(token) && RECORD_LOCATOR.test(token.value)
      ? token.rank + 1.5
      : token.rank,
  );
  if (!code) {
    return { warnings: [] };
  }
  const confirmationCode = code.value;
  if (!isBookingCode(code)) {
    return {
      confirmationCode,
      warnings: [{ code: 'assumed_confirmation_code', confirmationCode }],
    };
  }
  const hasRival = codes.some(
    (other) =>
      other.rank >= Math.max(code.rank - 1, RANKS.order) && other.value !== confirmationCode,
  );
  return { confirmationCode, warnings: hasRival ? [{ code: 'several_confirmation_codes' }] : [] };
}
