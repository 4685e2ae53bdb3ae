import type { ImportField } from './fields.ts';

/** For each field, comma-separated normalized headers. */
type Translations = Partial<Record<ImportField, string>>;

function createRules(translations: Translations): [RegExp, ImportField][] {
  return Object.entries(translations).map(([field, headers]) => [
    new RegExp(`^(${headers.split(/,\s*/).join('|')})$`),
    field as ImportField,
  ]);
}

// The languages are Spanish, Portuguese, French, Italian, German, Dutch and Swedish.

export const TRANSLATED_PERSON_RULES = createRules({
  firstName: 'prenom, vorname, voornaam, fornamn',
  lastName: 'apellido, apellidos, sobrenome, nom de famille, cognome, nachname, achternaam, efternamn',
  fullName: 'nombre, nombre completo, nome, nome completo, nom, nom complet, naam, namn',
  mobile: 'movil, celular, telemovel, portable, telephone portable, cellulare, handy, mobil, mobiel, mobilnummer',
  phone: 'telefono, telefone, telefon, telefonnummer, telefoon, telefoonnummer',
  email: 'correo, correo electronico, courriel, email adresse, emailadresse, emailadres, e post',
  notes: `nota, notas, comentarios, observaciones, observacoes, obs, commentaire, commentaires, remarques, notiz,
    notizen, bemerkung, bemerkungen, notities, opmerking, opmerkingen, anteckningar`,
});

export const TRANSLATED_CLIENT_RULES = createRules({
  birthday: `cumpleanos, fecha de nacimiento, aniversario, nascimento, data de nascimento, anniversaire,
    date de naissance, compleanno, data di nascita, geburtstag, geburtsdatum, verjaardag, geboortedatum, fodelsedag`,
  lastVisit: `ultima visita, ultima cita, ultimo atendimento, derniere visite, dernier rdv, dernier rendez vous,
    ultimo appuntamento, letzter besuch, letzter termin, laatste bezoek, laatste afspraak, senaste besok`,
  tags: 'etiquetas, etiquettes, etichette',
  alert: 'alergia, alergias',
});

export const TRANSLATED_APPOINTMENT_RULES = createRules({
  date: 'fecha, data, datum',
  time: 'hora, horario, heure, ora, orario, uhrzeit, tijd, tid',
  service: 'servicio, servico, prestation, servizio, trattamento, leistung, behandlung, behandeling, behandling',
  duration: 'duracion, duracao, duree, durata, dauer, duur',
  price: 'precio, preco, valor, prix, tarif, prezzo, preis, prijs, pris',
  tip: 'propina, gorjeta, pourboire, mancia, trinkgeld, fooi, dricks',
  status: 'estado, statut, stato',
});
