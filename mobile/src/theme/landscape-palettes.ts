/** Colours of the drawn trip covers: desert, sea, meadow, heather and blossom. */
export const LANDSCAPE_PALETTES = {
  light: [
    { sky: '#f6d9a8', sun: '#fdf7ec', far: '#e8a56b', near: '#c8683f' },
    { sky: '#cfe3ee', sun: '#f6fafc', far: '#86b1c4', near: '#3f7c8b' },
    { sky: '#dbe8c9', sun: '#f8fbf4', far: '#9bc08b', near: '#5b8f62' },
    { sky: '#e2dcf0', sun: '#faf8fd', far: '#aa9dcf', near: '#6c5f9e' },
    { sky: '#f7dcd8', sun: '#fef8f6', far: '#e3a19f', near: '#b25f6c' },
  ],
  dark: [
    { sky: '#3b2c26', sun: '#f0dcb8', far: '#75492f', near: '#a05a35' },
    { sky: '#1d2f3b', sun: '#d5e5ee', far: '#2f5265', near: '#3f7585' },
    { sky: '#213026', sun: '#dfe9cf', far: '#37573c', near: '#4f7d56' },
    { sky: '#29253b', sun: '#e0daf0', far: '#453d69', near: '#625794' },
    { sky: '#37242b', sun: '#f2d9d6', far: '#653a46', near: '#92505e' },
  ],
};
