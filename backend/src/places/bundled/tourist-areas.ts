/** Islands and areas that neither GeoNames nor the catalogue's destinations have, by main town. */
export const TOURIST_AREA_NAMES: Partial<Record<string, string[]>> = {
  'CL Hanga Roa': ['Easter Island', 'Rapa Nui'],
  'ES Maó': ['Menorca', 'Minorca'],
  'ES Puerto del Rosario': ['Fuerteventura'],
  'FR Nice': ['French Riviera', "Côte d'Azur"],
  'PH Puerto Princesa': ['Palawan'],
  'US Honolulu': ['Oahu'],
};
