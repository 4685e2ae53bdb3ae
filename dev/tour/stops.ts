import type { ScreenName } from '@regulars/app/navigation/routes.ts';
import type { Content } from './paint-timer.ts';
import type { Step } from './steps.ts';

/** The views inside a screen that the tour also opens. */
type ViewName =
  'ClientSearch' | 'ClientGallery' | 'ClientNotes' | 'CalendarWeek' | 'InsightsClients' | 'InsightsLoyalty';

export type StopName = ScreenName | ViewName;

export interface Stop {
  /** The stop that shows `control`. A tab has none. */
  from?: StopName;
  /** The steps that reveal `control`, such as opening a menu. */
  before?: Step[];
  control: Step;
  /** Appears only when the stop has painted its data. */
  content: Content;
  /** The steps that return to `from`. The default is Back. */
  exit?: Step[];
}

export const PASSWORD_STEP: Step = { role: 'textbox', name: 'Password', text: 'correct horse battery' };

const MENU = ['More actions'];
const MONEY = /\$\d/;

function selectTab(name: string): Step {
  return { role: 'tab', name };
}

function searchClients(text: string): Step {
  return { role: 'textbox', name: 'Search name or phone', text };
}

/** The type requires a stop for every screen. Stops with the same `from` are opened in this order. */
export const STOPS: Record<StopName, Stop> = {
  Clients: { control: selectTab('Clients'), content: /^Aiden /, exit: [] },
  ClientSearch: {
    from: 'Clients',
    control: searchClients('z'),
    content: /Zimmerman|^Zoë |z$/,
    exit: [searchClients('')],
  },
  ClientForm: { from: 'Clients', control: 'Add client', content: /^First name/ },

  Calendar: { control: selectTab('Calendar'), content: /^Ana Ruiz/, exit: [] },
  CalendarWeek: {
    from: 'Calendar',
    control: { role: 'radio', name: 'Week' },
    content: /^Book Sat/,
    exit: [{ role: 'radio', name: 'Day' }],
  },
  TimeBlockForm: { from: 'Calendar', before: MENU, control: /^Block time/, content: /^Save$/ },
  WorkingHours: { from: 'Calendar', before: MENU, control: 'Working hours', content: /^Tuesday/ },
  ServiceMenu: { from: 'Calendar', before: MENU, control: 'Service menu', content: /^Gloss$/ },
  ServiceForm: { from: 'ServiceMenu', control: /^Gloss/, content: /^Duration in minutes/ },
  FillGap: { from: 'Calendar', before: MENU, control: /^Fill the gap/, content: /^(Best matches|Worth asking)/ },

  Messages: { control: selectTab('Messages'), content: /^Ana Ruiz/, exit: [] },
  MessageDetail: { from: 'Messages', control: /^Ana Ruiz/, content: /^Ana Ruiz/ },
  Templates: { from: 'Messages', control: 'Templates', content: /^Thank you$/ },
  TemplateForm: { from: 'Templates', control: /^Thank you/, content: /^Subject/ },
  VisitReminders: { from: 'Messages', control: 'Visit reminders', content: /^Remind the day before/ },
  VisitMessageWording: { from: 'VisitReminders', control: /^Edit .*wording/, content: /^Preview/ },

  More: { control: selectTab('More'), content: /^Business profile/, exit: [] },
  BusinessProfile: { from: 'More', control: /^Business profile/, content: /^Business name/ },
  Notes: { from: 'More', control: /^Notes & Lists/, content: /^Shopping list/ },
  NoteForm: { from: 'Notes', control: /^Spring ideas/, content: /^Title/ },
  ListForm: { from: 'Notes', control: 'New list', content: /^Title/ },
  Checklist: { from: 'Notes', control: /^Shopping list/, content: /^Foils/ },
  ListItemForm: { from: 'Checklist', control: /^Quantity of Foils/, content: /^Quantity/ },
  Website: { from: 'More', control: /^Website/, content: /^Headline and about/ },
  WebsiteText: { from: 'Website', control: /^Headline and about/, content: /^About/ },
  WebsitePhotos: { from: 'Website', control: /^Photos/, content: 'image' },
  WebsiteServices: { from: 'Website', control: /^Services and prices/, content: /^Gloss$/ },
  WebsiteContact: { from: 'Website', control: /^Contact buttons/, content: /^Instagram/ },
  WebsiteAddress: { from: 'Website', control: /^Web address/, content: /^Name in your link/ },
  BookingRequests: { from: 'Website', control: 'Booking requests', content: /^No requests waiting/ },
  Plans: { from: 'More', control: /^Plans & Packs/, content: MONEY },
  Import: { from: 'More', control: /^Import/, content: /contacts/i },
  Export: { from: 'More', control: /^Export/, content: /^Restore from file/ },
  Duplicates: { from: 'More', control: /^Duplicate clients/, content: /No visits yet$/ },
  MergeClients: { from: 'Duplicates', control: /^Merge/, content: /^After the merge/ },
  CloudSync: { from: 'More', control: /^Cloud sync/, content: /^See plans/ },
  Settings: { from: 'More', control: /^Settings/, content: /^Where you work/ },
  DeleteAccount: { from: 'More', control: 'Delete account', content: /^Delete my account/ },
  SignIn: {
    from: 'More',
    before: ['Sign out', /^Sign out and keep the book/],
    control: /^Sign in/,
    content: /^Welcome back/,
    exit: [PASSWORD_STEP, 'Sign in'],
  },
  ResetPassword: { from: 'SignIn', control: 'Forgot your password?', content: /^Email me a code/ },

  Home: { control: selectTab('Home'), content: /due to come back$/, exit: [] },
  ReturnReminders: { from: 'Home', control: /due to come back/, content: /^Invite back/ },
  Composer: { from: 'ReturnReminders', control: /^Invite back/, content: /^Hi [A-Z]/ },
  UnmarkedVisits: { from: 'Home', control: /to mark/, content: /^Lou Baptiste/ },
  AppointmentDetail: { from: 'Home', control: /Ana Ruiz/, content: /^Last formula/ },
  Reschedule: { from: 'AppointmentDetail', control: 'Reschedule', content: /^\d+:\d\d\s[AP]M$/ },
  FinishVisit: { from: 'AppointmentDetail', control: 'Finish visit', content: /^Formula/ },
  ClientDetail: { from: 'AppointmentDetail', control: /Ana Ruiz/, content: /^Today, / },
  AppointmentForm: { from: 'ClientDetail', control: 'Book', content: /^Gloss$/ },
  ReviewRequest: { from: 'ClientDetail', control: 'Review request', content: /^Hi Ana/ },
  MergeWith: { from: 'ClientDetail', before: MENU, control: /^Merge with/, content: /^A\w+ / },
  ClientGallery: { from: 'ClientDetail', control: selectTab('Gallery'), content: 'image', exit: [] },
  GalleryPhoto: { from: 'ClientGallery', control: 'Photo 1', content: 'image' },
  PhotoForm: { from: 'GalleryPhoto', control: /^Edit caption and tags/, content: /^Tags/ },
  ClientNotes: { from: 'ClientDetail', control: selectTab('Notes'), content: /^(Add|Edit) notes/, exit: [] },
  ClientNotesForm: { from: 'ClientNotes', control: /^(Add|Edit) notes/, content: /^Save$/ },
  Insights: { from: 'Home', control: 'Insights', content: /^Top services/ },
  InsightsClients: { from: 'Insights', control: selectTab('Clients'), content: /^Top clients/, exit: [] },
  FigureClients: { from: 'InsightsClients', control: 'See all', content: /^\d{1,2} visits$/ },
  InsightsLoyalty: { from: 'Insights', control: selectTab('Loyalty'), content: /^Rebooking rate/, exit: [] },
  Rhythms: { from: 'InsightsLoyalty', control: /^Client rhythms/, content: /^Comes about/ },
};
