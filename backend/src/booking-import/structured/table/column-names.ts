/** What a column holds. `start` and `end` hold dates, times or places, as their cells show. */
const NAMES_BY_ROLE = {
  date: String.raw`dates?|days?|day (?:no|number|of (?:the )?week)|weekday|dow|day (?:and )?date|date (?:and )?(?:day|time)|datetime|(?:start|departure|travel|event|trip|visit|from|check ?in) ?date|date from|datum|(?:wochen)?tag|jour|fecha|dia|data|giorno|dag`,
  endDate: String.raw`(?:end|arrival|to|check ?out) ?date|date to|enddatum|date de fin`,
  start: String.raw`times?|when|hours?|slot|time ?(?:slot|of day|from|start)|timing|(?:start|departure|dep|local|begin|from) ?time|starts?(?: at)?|begins?|from|dep|departs?|departure|leaves?|etd|check ?in|(?:uhr|start)?zeit|wann|beginn|von|ab(?:fahrt|flug)|heures?|horaires?|debut|horas?|horario|inicio|salida|partida|ora|orario|inizio|partenza|tijd|van|vertrek|de|da`,
  end: String.raw`(?:end|arrival|arr|finish|to) ?time|time (?:to|end)|ends?(?: at)?|finish|until|to|arr|arrives?|arrival|eta|check ?out|ende|endzeit|bis|ankunft|fin|arrivee|llegada|chegada|fim|fine|arrivo|tot|eind|aankomst|a`,
  duration: String.raw`duration(?: \w+)?|length|(?:travel|drive|driving) time|dauer|duree|duracion|duracao|durata|duur`,
  title: String.raw`title|subject|activit(?:y|ies)|(?:activity|event) (?:name|title)|events?|what(?: to do)?|plans?|itinerary|agenda|schedule|summary|item|things to do|to ?do|sights?|attractions?|stops?|program(?:m|me|ma|a)?|programmpunkt|titel|betreff|aktivitat(?:en)?|was|titre|activites?|quoi|titulo|actividad(?:es)?|a[c]?tividades?|titolo|attivita|cosa|activiteit(?:en)?|wat`,
  name: 'name|nom|nombre|nome|naam',
  description: 'description|details?|beschreibung|descripcion|descricao|descrizione|omschrijving',
  note: 'notes?|comments?|remarks?|info|tips?|notiz(?:en)?|bemerkung(?:en)?|remarques?|notas?|observacoes|opmerking(?:en)?',
  location: String.raw`(?:location|place|venue)s?(?: name)?|where|meeting point|ort|wo|treffpunkt|lieu|ou|lugar|local|luogo|dove|locatie|plaats|waar`,
  address: 'address|adresse|direccion|endereco|morada|indirizzo|adres',
  city: 'city|town|area|region|stadt|ville|ciudad|cidade|citta|stad',
  origin: String.raw`origin|(?:from|departure|start) (?:name|place|location|city|airport|station)|origen|origem`,
  destination: String.raw`destination|(?:to|arrival|end) (?:name|place|location|city|airport|station)|nach|ziel|destino|naar`,
  type: String.raw`(?:event |activity )?type|category|kind|typ|kategorie|art|categorie|tipo|categoria`,
  vehicle: String.raw`mode(?: of transport)?|transport(?:ation|e)?|travel|(?:flight|train|bus)s?(?: (?:no|number))?|verkehrsmittel|flug|zug|vol|vuelo|trasporto|vervoer`,
  provider: 'airline|carrier|operator|provider|company|booked (?:with|via|through)',
  code: String.raw`(?:booking|confirmation|conf|reservation) (?:code|number|no|ref|reference|id)|confirmation|conf|booking|reservation|reference|ref|code|pnr|buchungs(?:nummer|code)|localizador`,
  seat: 'seats?|(?:sitz)?platz|siege|asiento|posto',
  nights: '(?:no of |number of )?nights|nachte|nuits|noches|noites|notti|nachten',
  stay: String.raw`(?:hotel|accomm?odation|lodging|property)s?(?: name)?|stay(?:ing)?(?: at)?|sleep(?:ing)?|overnight|where to stay|unterkunft|ubernachtung|hebergement|logement|alojamiento|alojamento|alloggio|overnachting`,
  meal: 'breakfast|lunch|dinner|food|restaurants?|fruhstuck|mittagessen|abendessen|dejeuner|diner|desayuno|almuerzo|cena|pranzo|almoco|jantar',
  dayPart: String.raw`(?:early |late )?(?:morning|afternoon|evening)(?: \w+)?|midday|night|am|pm|(?:activity|stop) \d|morgens?|vormittags?|mittags?|nachmittags?|abends?|matin|apres midi|soir(?:ee)?|manana|manha|tarde|noche|noite|mattina|pomeriggio|sera|ochtend|middag|avond`,
  ignored: String.raw`id|no|nr|seq|index|order|row|unnamed \d+|(?:\w+ )?(?:lat|lng|lon|latitude|longitude)|all day(?: event)?|private|reminder.*|show time as`,
};

export type NamedRole = keyof typeof NAMES_BY_ROLE;

const ROLE_PATTERNS = Object.entries(NAMES_BY_ROLE).map(([role, names]) => ({
  role: role as NamedRole,
  pattern: new RegExp(`^(?:${names})$`),
}));

/** Returns "start time" for "Start_Time (local):" and for "startTime". */
export function normalizeColumnName(header: string): string {
  return header
    .normalize('NFD')
    .replace(/\p{M}|\([^)]*\)/gu, '')
    .replace(/(?<=\p{Ll})(?=\p{Lu})|[^\p{L}\d]+/gu, ' ')
    .toLowerCase()
    .trim();
}

/** A header such as "Activity / Place" has the role of its first known part. */
export function findNamedRole(header: string): NamedRole | undefined {
  return [header, ...header.split(/[/&]/)]
    .map(normalizeColumnName)
    .map((name) => ROLE_PATTERNS.find(({ pattern }) => pattern.test(name))?.role)
    .find(Boolean);
}
