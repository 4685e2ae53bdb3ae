import { foldText } from '@regulars/core/text/normalize.ts';
import { isEmailText, isPhoneText } from '../values/addresses.ts';
import { isDateText } from '../values/dates.ts';
import { parseBoolean, parseConsent, parseStatus } from '../values/keywords.ts';
import { isNameText } from '../values/names.ts';
import type { ImportField, ImportKind } from './fields.ts';
import {
  TRANSLATED_APPOINTMENT_RULES,
  TRANSLATED_CLIENT_RULES,
  TRANSLATED_PERSON_RULES,
} from './translated-headers.ts';

/**
 * A pattern for the normalized header, the field that it means (`null` to leave the column out),
 * and optionally a test that most of the column's values must pass.
 */
export type HeaderRule = [header: RegExp, field: ImportField | null, acceptsValue?: (text: string) => boolean];

const FILLER_WORDS =
  /\b(clients?|customers?|cust|patients?|guests?|invitees?|attendees?|contacts?|primary|main|your|the|of|is|value|optional|required|utc|(with|incl|including) (area|country) code|[dmy]{2} [dmy]{2}( y{2,4})?|yyyy mm dd|\d+)\b/g;

/** Reduces a header to lowercase words without fillers. "Client's E-mail 2" gives "email"; "Client" gives "client". */
export function normalizeHeader(header: string): string {
  const words = foldText(header.replace(/([a-z])([A-Z\d])/g, '$1 $2'))
    .replace(/#/g, ' number ')
    .replace(/^[$£€]$/, 'price')
    .replace(/[^a-z\d\u0370-\u1fff\u3040-\ud7ff]+/g, ' ')
    .replace(/\be ?mail( id\b)?/g, 'email')
    .replace(/\bcontact (no|num|number)\b/, 'phone')
    .replace(/\b(appt|appointment|booking|session|event)s?\b/g, 'visit');
  return words.replace(FILLER_WORDS, '').replace(/ +/g, ' ').trim() || words.trim();
}

const isFlag = (text: string): boolean => (parseBoolean(text) ?? parseConsent(text)) !== undefined;
const isFlagOrDate = (text: string): boolean => isFlag(text) || isDateText(text);
const isConsent = (text: string): boolean => parseConsent(text) !== undefined;
const isStatus = (text: string): boolean => parseStatus(text) !== undefined;
const isPaymentMethod = (text: string): boolean =>
  /cash|card|credit|debit|visa|che(ck|que)|venmo|zelle|paypal|transfer/i.test(text);
const isDayOfMonth = (text: string): boolean => /^\d{1,2}$/.test(text);
const hasWords = (text: string): boolean => /[^\d\s.,:/-]{2}/.test(text) && !isFlagOrDate(text);
const isCallingCode = (text: string): boolean => /^\+?\d{1,3}$/.test(text);
const hasDigit = (text: string): boolean => /\d/.test(text);

/** Headers that a later, broader rule would misread. */
const EXCEPTION_RULES: HeaderRule[] = [
  [/\b(notes?|memo|comments?|remarks?)$/, 'notes'],
  [/^((phone|mobile) )?(country|calling|dial(ing)?) code$/, 'callingCode', isCallingCode],
];

/** Columns that hold names, phones, emails or dates of someone or something other than the client. */
const LOOK_ALIKE_RULES: HeaderRule[] = [
  [/\b(emergency|ice|kin|spouses?|partners?|assistants?|managers?|relation|doctors?|physician|gp|pets?)\b/, null],
  [
    /\b(staff|employees?|stylists?|providers?|therapist|technician|clinician|practitioner|barber|artist|team|salon|company|organi[sz]ation|location|calendar)\b/,
    null,
  ],
  [
    /\brefer(red|rer|ral)|\b(created|booked|scheduled|added|modified|updated|cancell?ed) by\b|^(business|user|host)( name| email)?$/,
    null,
  ],
  [
    /\b(id|uuid|[le][eu]id|ref|reference|account|card|loyalty|invoice|order|insurance|licen[sc]e|ssn|barcode|zip|postal|postcode|code|ip)\b/,
    null,
  ],
  [
    /\b(fax|pager|telex|isdn|phonetic|yomi|maiden|campaign|reason|anniversary|next|gender|sex|pronouns|city|town|country|street|latitude|longitude)\b/,
    null,
  ],
  [/\bstate\b/, null, (text) => !isStatus(text)],
  [
    /^(title|salutation|(name )?(prefix|suffix)|(middle|additional|nick|short) ?(name|initial)?|initials|file as)$/,
    null,
  ],
];

const PERSON_RULES: HeaderRule[] = [
  [/^((first|given|fore|christian|f|1st) ?names?|name first)$/, 'firstName'],
  [/^((last|family|sur|second|l) ?names?|name last|last initial)$/, 'lastName'],
  [
    /^((full|display|complete) ?)?names?$|^(name )?(first (name )?(and )?last|last (name )?first)( name)?$|^name (and )?surname$/,
    'fullName',
  ],
  [
    /^(client|customer|patient|guest|invitee|attendee|contact|member|person|who|cliente|kunde?|klant)s?$/,
    'fullName',
    isNameText,
  ],
  [/^first$/, 'firstName', isNameText],
  [/^last$/, 'lastName', isNameText],
  [/^phone (label|type)$/, 'phoneLabel'],
  [/^(mobile|cell|cellular|mob) ?(phone|tel|telephone|ph)?( (number|no|num))?$/, 'mobile'],
  [
    /^((home|work|business|other|day|night|evening|alternate) )?(phone|telephone|tel|ph)s? ?(numbers?|no|num)?$/,
    'phone',
  ],
  [/^((home|work|personal|other) )?(emails?|mail) ?(address|addr)?$/, 'email'],
  [/^email (display name|type|label)$/, null],
  ...TRANSLATED_PERSON_RULES,
  [/\b(mobile|cell|sms|text|whats ?app)\b/, 'mobile', isPhoneText],
  [
    /phone|\btel\b|^(home|work|day|night|evening|landline|(alt|alternate|other|best|home|work) (number|no))$/,
    'phone',
    isPhoneText,
  ],
  [/mail/, 'email', isEmailText],
  [/\bnotes?\b/, 'notes', hasWords],
];

const OPT_OUT = String.raw`\b(unsub\w*|opt(ed)? ?outs?|do not|dont|no(?= )|stop|dnc)\b`;
const OPT_IN = String.raw`\b(subscri\w+|opt(ed)? ?in|accepts?|allows?|receives?|consent|marketing|promo\w*|permission|ok|can)\b`;
const EMAIL_CHANNEL = String.raw`\b(emails?|newsletter|mailing)\b`;
const TEXT_CHANNEL = String.raw`\b(sms|texts?|texting)\b`;

function matchAllOf(...sources: string[]): RegExp {
  return new RegExp(`^${sources.map((source) => `(?=.*${source})`).join('')}`);
}

const CONSENT_RULES: HeaderRule[] = [
  [/\bno shows?\b/, null],
  [matchAllOf(OPT_OUT, EMAIL_CHANNEL, TEXT_CHANNEL), 'optOutAll'],
  [matchAllOf(OPT_OUT, EMAIL_CHANNEL), 'optOutEmail'],
  [matchAllOf(OPT_OUT, TEXT_CHANNEL), 'optOutText'],
  [/^(unsub|clean) time$/, 'optOutEmail'],
  [
    /^(marketing )?(unsub\w*|opt(ed)? ?outs?|do not|dont|dnc|dnd|no marketing)( (from )?(marketing|market|message|all|date|at|on))?$/,
    'optOutAll',
  ],
  [matchAllOf(OPT_IN, EMAIL_CHANNEL, TEXT_CHANNEL), 'optInAll', isFlag],
  [matchAllOf(OPT_IN, EMAIL_CHANNEL), 'optInEmail', isFlag],
  [matchAllOf(OPT_IN, TEXT_CHANNEL), 'optInText', isFlag],
  [/^(emails?|newsletter|(mailing|email) list)$/, 'optInEmail', isFlag],
  [/^(sms|texts?)( status)?$/, 'optInText', isFlag],
  [/\bstatus$/, 'optInEmail', isConsent],
  [/marketing|promotions|^(subscribed|opt(ed)? ?in|ok to)$/, 'optInAll', isFlag],
];

const CLIENT_RULES: HeaderRule[] = [
  [/^(birth(day)? month|month birth)$/, 'birthMonth'],
  [/^(birth(day)? day|day birth)$/, 'birthDayOfMonth', isDayOfMonth],
  [/^(birth(day)? year|year birth)$/, 'birthYear'],
  [
    /^(birth ?(day|date)s?|date ?(of)?birth|d ?o ?b|b ?day|born|cumpleanos|fecha de nacimiento|date de naissance|geburts(tag|datum))$/,
    'birthday',
  ],
  [/birth|\bdob\b/, 'birthday', isDateText],
  [/^days since( last)?( visit)?$/, 'daysSinceVisit'],
  [
    /^(date )?(last|latest|most recent|previous) ?(visit(ed)?|seen|came|in)( (date|on|at))?$|^(ultima visita|derniere visite|letzter besuch)$/,
    'lastVisit',
  ],
  [
    /\b(last|latest|recent) .*\b(visit|service|treatment|cut|haircut|colou?r|fill|massage|attended|check ?in|transaction|purchase|sale)\b/,
    'lastVisit',
    isDateText,
  ],
  [/^(last|visit date|date visit)$/, 'lastVisit', isDateText],
  [/^(member )?since( date)?$|^(date )?first (visit(ed)?|seen)( (date|on|at))?$/, 'clientSince'],
  [
    /^(date )?(added|created|creation|join(ed)?|registered|registration|sign(ed)? ?up|optin)( (date|on|at|time))?$/,
    'clientSince',
    isDateText,
  ],
  [
    /^((return|rebook(ing)?|visit) )?(interval|frequency|every|cycle)( in)?( (days|weeks))?$/,
    'returnInterval',
    hasDigit,
  ],
  [/^(return|rebook(ing)?)( in)? (days|weeks)$|^how often$/, 'returnInterval', hasDigit],
  [/^snoozed until$/, 'snoozedUntil'],
  [/^(tags?|labels?|groups?|categor(y|ies)|group membership|segments?)$/, 'tags'],
  [/allerg|\balerts?$|^sensitivities$/, 'alert'],
  [/\b(formulas?|preferences?)\b/, 'notes'],
  [/^(archived|banned|blocked|blacklisted|inactive)$/, 'archived'],
  ...TRANSLATED_CLIENT_RULES,
];

const APPOINTMENT_RULES: HeaderRule[] = [
  [/^(visit |service )?(starts?|begins?)( (date|time|date time|at))?$/, 'date', isDateText],
  [/^((visit|service) )?date ?((and )?time)?$|^date (visit|service)$/, 'date'],
  [/^(visit|when|day|time|visit time|scheduled( (date|time|for|at))?)$/, 'date', isDateText],
  [/^(visit |scheduled )?(starts?( time| at)?|time( slot| in| visit)?|slot|from)$/, 'time'],
  [/^(visit )?(ends?|finish|to|until|time out)( (time|date time|at))?$/, 'endTime'],
  [/\b(duration|length)\b|^(minutes|mins?|hours)$/, 'duration'],
  [/^(visit )?(services?|treatments?)( (s|names?|type|booked|provided|class|visit))*$/, 'service'],
  [/^(visit )?((type|item)( name)?|description|subject|what)$/, 'service'],
  [/^(visit )?(status|outcome|attendance)$/, 'status'],
  [/^(label|(visit )?state)$/, 'status', isStatus],
  [/^(date )?cancell?ed( (date|at|on))?$/, 'cancelled'],
  [/^(marked (as )?)?no ?show$/, 'noShow', isFlagOrDate],
  [/^((visit|service|total) )?(price|cost|fee|charge)( [a-z]{3})?$/, 'price'],
  [/^(total|amount|(net|gross|total) (sales|amount)|(amount |total )?paid|revenue)( [a-z]{3})?$/, 'price', hasDigit],
  [/^(tips?|gratuity)( amount)?$/, 'tip'],
  [/^(payment (method|type)|paid (by|with)|how paid)$/, 'paymentMethod'],
  [/^(payment|method|tender)$/, 'paymentMethod', isPaymentMethod],
  [/\bformulas?$/, 'formula'],
  ...TRANSLATED_APPOINTMENT_RULES,
];

/** The first matching rule decides a column. If two columns claim one field, the earlier rule wins. */
export const HEADER_RULES: Record<ImportKind, HeaderRule[]> = {
  clients: [...EXCEPTION_RULES, ...LOOK_ALIKE_RULES, ...CONSENT_RULES, ...PERSON_RULES, ...CLIENT_RULES],
  appointments: [...EXCEPTION_RULES, ...LOOK_ALIKE_RULES, ...PERSON_RULES, ...APPOINTMENT_RULES],
};
