import type { MonthlyClimate } from '@daybyday/core';
import { numberTextSchema } from '../../parsing/coordinate-schemas.ts';
import { MONTH_NAMES } from '../../parsing/month-names.ts';

const MILLIMETERS_PER_INCH = 25.4;

function convertToMetric({ highC, lowC, rainMm }: MonthlyClimate): MonthlyClimate {
  const convertFahrenheit = (degrees: number): number => Number(((degrees - 32) / 1.8).toFixed(1));
  return {
    highC: convertFahrenheit(highC),
    lowC: convertFahrenheit(lowC),
    rainMm: Math.round(rainMm * MILLIMETERS_PER_INCH),
  };
}

/** A missing value is NaN, which fails every comparison. */
function isPlausible({ highC, lowC, rainMm }: MonthlyClimate): boolean {
  return lowC >= -90 && lowC <= highC && highC <= 60 && rainMm >= 0;
}

/**
 * Parses `{{climate chart|name|low|high|rain|…}}` or `{{climate|janhigh=…}}`, and returns null unless
 * it has all 36 values. wtf_wikipedia's own parser ignores the units and turns a gap into 0.
 */
export function parseClimateChart(wikitext: string): MonthlyClimate[] | null {
  const [, ...parameters] = wikitext
    .toLowerCase()
    .slice(2, -2)
    .split('|')
    .map((parameter) => parameter.split('=').map((part) => part.trim()));
  const namedValues = new Map(parameters.map(([name, value]) => [name, value]));
  const [, ...positionalValues] = parameters.filter((parts) => parts.length === 1).flat();
  const months = MONTH_NAMES.map((monthName, monthIndex) => {
    const [lowC, highC, rainMm] = ['low', 'high', 'precip'].map((field, fieldIndex) => {
      const text =
        namedValues.get(monthName.slice(0, 3) + field) ??
        positionalValues[monthIndex * 3 + fieldIndex];
      return numberTextSchema.safeParse(text).data ?? NaN;
    });
    const month = { highC, lowC, rainMm };
    return namedValues.get('units') === 'imperial' ? convertToMetric(month) : month;
  });
  return months.every(isPlausible) ? months : null;
}
