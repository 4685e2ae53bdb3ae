import { foldText } from '@regulars/core/text/normalize.ts';

const FIRST_NAMES =
  `Ana Maya Theo Priya José Hana Lou Cleo Dev Eva Finn Gia Isla Jack Kai Leo Mina Noor Omar Paloma Quinn Rosa Sam Tess
  Uma Vera Wren Ximena Yara Zoë Aiden Bea Camille Dario Elena Farah Grace Hugo Imani Jonah Keiko Lena Marcus Nadia Olive Pedro Renée
  Sofia Tariq Valerie Willa Yusuf Amara Bruno Carmen Daniela Emil Freya Gabe Harriet Inés Julian Kendra Łukasz Margot Nico Odette
  Phoebe Rafael Simone Talia Victor Wendy`.split(/\s+/);

const LAST_NAMES =
  `Ruiz Okafor Lindqvist Nair Muñoz Weiss Baptiste Marsh Patel Novak Doyle Rossi Reid Hale Tanaka Alvarez Bennett Castillo
  Dubois Eriksen Fontaine Greene Haddad Ito Jensen Kowalski Laurent Moreau Nguyen O’Brien Park Quintero Romano Silva Thompson Underwood
  Vargas Walsh Xu Young Zimmerman Abara Brooks Chen Delgado Ellis Ferreira Goldberg Hughes Iyer Jackson Kaplan Lombardi Mendez Nakamura
  Osei Petrov Ramos Santos Torres Usman Vogel Whitaker Yilmaz Adler Bishop Coleman Diallo Engel Flores Gallagher Hoffman Ibarra Joshi
  Kim Lambert McAllister Nowak Ortega`.split(/\s+/);

const AREA_CODES =
  `202 301 703 571 240 410 443 212 646 718 917 347 201 973 908 609 215 267 610 412 617 508 781 203 860 401 302 804 757 919
  704 404 678 305 786 407 813 615 901 502 614 216 513 313 248 312 773 847 414 612 314 816 504 713 214 512 303 602 702 415`.split(
    /\s+/,
  );

export interface SamplePerson {
  firstName: string;
  lastName: string;
  phone: string;
  email: string;
}

/**
 * Returns an invented person. The name lists have coprime lengths, so the first 5,767 people are
 * distinct. Numbers 555-0100 to 555-0199 and example.com are reserved for fiction.
 */
export function getSamplePerson(index: number): SamplePerson {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length] ?? '';
  const lastName = LAST_NAMES[index % LAST_NAMES.length] ?? '';
  const areaCode = AREA_CODES[Math.floor(index / 100) % AREA_CODES.length] ?? '';
  return {
    firstName,
    lastName,
    phone: `+1${areaCode}55501${String(index % 100).padStart(2, '0')}`,
    email: foldText(`${firstName}.${lastName}@example.com`),
  };
}
