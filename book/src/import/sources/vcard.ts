import { partition } from 'es-toolkit';
import VCard from 'vcf';
import type { ContactCard } from './contact-sheet.ts';

interface CardValue {
  /** Still has its backslash escapes. */
  text: string;
  parameters: Record<string, string | string[] | undefined>;
}

/** A vCard 2.1 property whose lines end in "=", which the library does not unfold. */
const SOFT_WRAPPED_PROPERTY_PATTERN = /^[^:\r\n]*QUOTED-PRINTABLE[^:\r\n]*:(?:.*= *\r\n)+/gim;

function decodeQuotedPrintable(text: string, charset: string): string {
  return text.replace(/(?:=[\dA-F]{2})+/gi, (escapes) => {
    const bytes = Uint8Array.from(escapes.slice(1).split('='), (hex) => parseInt(hex, 16));
    return new TextDecoder(charset).decode(bytes).replaceAll('\r\n', '\n');
  });
}

function unescapeText(text = ''): string {
  return text.replace(/\\([n,;:\\])/gi, (_match, character: string) => (/n/i.test(character) ? '\n' : character));
}

/** Returns the values of the property `name`, preferred ones first. */
function listValues(card: VCard, name: string): CardValue[] {
  const properties = [card.data[name] ?? []].flat().filter((property) => property.valueOf());
  const values = properties.map((property): CardValue => {
    const [, parameters] = property.toJSON();
    const isEncoded = /quoted-printable/i.test(String([parameters.encoding, parameters.type]));
    const text = property.valueOf();
    return { parameters, text: isEncoded ? decodeQuotedPrintable(text, String(parameters.charset ?? 'utf-8')) : text };
  });
  return partition(values, ({ parameters }) => parameters.pref === '1' || /pref/.test(String(parameters.type))).flat();
}

function readText(card: VCard, name: string): string {
  return listValues(card, name)
    .map(({ text }) => unescapeText(text))
    .join('\n');
}

function readBirthday(card: VCard): string {
  const [birthday] = listValues(card, 'bday');
  if (!birthday) return '';
  return birthday.parameters.xAppleOmitYear ? birthday.text.replace(/^\d{4}-?/, '--') : birthday.text;
}

function readPhones(card: VCard): ContactCard['phones'] {
  const customLabels = listValues(card, 'xAbLabel');
  return listValues(card, 'tel').map(({ text, parameters }) => {
    const customLabel = customLabels.find((label) => label.parameters.group === parameters.group);
    return { number: unescapeText(text).replace(/^tel:/i, ''), label: String([parameters.type, customLabel?.text]) };
  });
}

function toContactCard(card: VCard): ContactCard {
  const [lastName, firstName] = listValues(card, 'n')[0]?.text.split(/(?<!\\);/) ?? [];
  return {
    firstName: unescapeText(firstName),
    lastName: unescapeText(lastName),
    fullName: unescapeText(listValues(card, 'fn')[0]?.text),
    phones: readPhones(card),
    emails: listValues(card, 'email').map(({ text }) => unescapeText(text)),
    birthday: readBirthday(card),
    tags: readText(card, 'categories'),
    notes: readText(card, 'note'),
  };
}

/** Parses vCard 2.1, 3.0 and 4.0. Throws if a card is truncated. */
export function parseVCards(fileText: string): ContactCard[] {
  const text = fileText
    .trim()
    .replace(/\r*\n|\r/g, '\r\n')
    .replace(SOFT_WRAPPED_PROPERTY_PATTERN, (property) => property.replace(/= *\r\n/g, ''));
  return VCard.parse(text).map(toContactCard);
}
