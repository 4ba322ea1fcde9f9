const PARTICLE = /(?<= )(?:Of|The|And|Da|De|Del|Des|Di|Do|Du|La|Van)(?= )/g;

/** Capitalises each word of an upper-case name. */
export function formatName(name: string | undefined): string | undefined {
  return name
    ?.trim()
    .toLowerCase()
    .replace(/(?<![\p{L}'’])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(PARTICLE, (particle) => particle.toLowerCase());
}
