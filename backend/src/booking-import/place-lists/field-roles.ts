import { normalizeName } from '../../places/names/normalize-name.ts';

/** The headers and property names of each role, in the languages of Google Takeout's main markets. */
const LABELS_BY_ROLE = {
  name: `title, name, business name, place, places, place name, titel, titre, titulo, titol, titolo,
    tytul, nazev, tittel, otsikko, baslik, nom, nombre, nome, naam, navn, namn, nazwa, название,
    タイトル, 标题, 標題, 제목`,
  note: `note, notes, comment, comments, description, desc, cmt, notiz, notizen, kommentar,
    beschreibung, commentaire, nota, notas, comentario, descripcion, descricao, commento,
    descrizione, notitie, opmerking, notatka, komentarz, заметка, комментарий, メモ, コメント`,
  link: 'url, link, google maps url, google maps, google maps link, maps link, map link, map, lien, enlace',
  address: `address, full address, street, location, city, town, country, adresse, stadt, ort, land,
    ville, pays, direccion, ciudad, pais, morada, endereco, cidade, indirizzo, citta, adres`,
  lat: 'lat, latitude, breitengrad, breite, latitud, latitudine',
  lng: 'lng, lon, long, longitude, langengrad, lange, longitud, longitudine',
  position:
    'coordinates, coords, gps, lat lng, lat lon, lat long, koordinaten, coordonnees, coordenadas',
  wkt: 'wkt',
};

export type FieldRole = keyof typeof LABELS_BY_ROLE;

const ROLE_BY_LABEL = new Map(
  Object.entries(LABELS_BY_ROLE).flatMap(([role, labels]) =>
    labels.split(',').map((label) => [normalizeName(label), role as FieldRole]),
  ),
);

export function findFieldRole(label: string): FieldRole | undefined {
  return ROLE_BY_LABEL.get(normalizeName(label));
}
