export type ImportKind = 'clients' | 'appointments';

const PERSON_FIELD_LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  mobile: 'Mobile phone',
  phone: 'Phone',
  email: 'Email',
  notes: 'Notes',
};

const PHONE_DETAIL_LABELS = { phoneLabel: 'Phone type', callingCode: 'Phone country code' };

const CLIENT_FIELD_LABELS = {
  ...PERSON_FIELD_LABELS,
  lastVisit: 'Last visit',
  birthday: 'Birthday',
  tags: 'Tags',
  alert: 'Allergy or alert',
  clientSince: 'Client since',
  returnInterval: 'Return interval',
  optOutEmail: 'Opted out of email',
  optOutText: 'Opted out of texts',
  optOutAll: 'Opted out of both',
  optInEmail: 'Accepts email',
  optInText: 'Accepts texts',
  optInAll: 'Accepts both',
  archived: 'Archived or blocked',
  daysSinceVisit: 'Days since last visit',
  birthMonth: 'Birth month',
  birthDayOfMonth: 'Birth day of month',
  birthYear: 'Birth year',
  snoozedUntil: 'Snoozed until',
  ...PHONE_DETAIL_LABELS,
};

const APPOINTMENT_FIELD_LABELS = {
  date: 'Date',
  time: 'Start time',
  service: 'Service',
  ...PERSON_FIELD_LABELS,
  endTime: 'End time',
  duration: 'Duration',
  status: 'Status',
  price: 'Price',
  tip: 'Tip',
  paymentMethod: 'Payment method',
  formula: 'Formula',
  cancelled: 'Cancelled',
  noShow: 'No-show',
  ...PHONE_DETAIL_LABELS,
};

export const FIELD_LABELS = { ...CLIENT_FIELD_LABELS, ...APPOINTMENT_FIELD_LABELS };

/** What a column means. */
export type ImportField = keyof typeof FIELD_LABELS;

export const FIELDS_BY_KIND = {
  clients: Object.keys(CLIENT_FIELD_LABELS) as ImportField[],
  appointments: Object.keys(APPOINTMENT_FIELD_LABELS) as ImportField[],
};

/** Fields that several columns can feed. Any other field takes one column. */
export const REPEATABLE_FIELDS: ReadonlySet<ImportField> = new Set([
  'mobile',
  'phone',
  'phoneLabel',
  'email',
  'notes',
  'tags',
  'alert',
  'archived',
  'status',
  'optOutEmail',
  'optOutText',
  'optOutAll',
  'optInEmail',
  'optInText',
  'optInAll',
] as const);

export const DATE_FIELDS: ReadonlySet<ImportField> = new Set([
  'birthday',
  'lastVisit',
  'clientSince',
  'snoozedUntil',
  'date',
] as const);
