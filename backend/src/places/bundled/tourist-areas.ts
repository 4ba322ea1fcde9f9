/** Islands and areas that neither GeoNames nor the catalogue's destinations have, by main town. */
export const TOURIST_AREA_NAMES: Partial<Record<string, string[]>> = {
  'CL Hanga Roa': ['Easter Island', 'Rapa Nui'],
  'ES Arrecife': ['Lanzarote'],
  'ES Las Palmas de Gran Canaria': ['Gran Canaria'],
  'ES Maó': ['Menorca', 'Minorca'],
  'ES Palma': ['Mallorca', 'Majorca'],
  'ES Puerto del Rosario': ['Fuerteventura'],
  'ES Santa Cruz de Tenerife': ['Tenerife'],
  'FR Nice': ['French Riviera', "Côte d'Azur"],
  'GR Firá': ['Santorini'],
  'IT Amalfi': ['Amalfi Coast'],
  'IT Como': ['Lake Como'],
  "IT Cortina d'Ampezzo": ['Dolomites'],
  'IT Monterosso al Mare': ['Cinque Terre'],
  'PH Puerto Princesa': ['Palawan'],
  'PT Faro': ['Algarve'],
  'US Honolulu': ['Oahu'],
};
