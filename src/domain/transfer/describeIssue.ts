/** Turns a schema violation into a sentence that names the record, the field and its value. */
import type { z } from 'zod';

import { formatInteger } from '../format';
import type { CollectionName } from './importLimits';
import { COLLECTIONS } from './importLimits';
import { quoteText } from './ImportRefusal';

const EXPECTED_TYPES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a record with fields',
};

const EXPECTED_FORMATS: Record<string, string> = {
  date: 'a real date written like 2027-01-31',
  time: 'a time written like 18:30',
  datetime: 'a date and time written like 2027-01-31T18:30:00Z',
};

const BOUND_UNITS: Record<string, string> = { string: ' characters long', array: ' items long' };

function getValueAtPath(record: unknown, path: PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], record);
}

function describeBound(comparison: string, bound: number | bigint, origin: string): string {
  return `must be ${comparison} ${formatInteger(Number(bound))}${BOUND_UNITS[origin] ?? ''}`;
}

function describeRequirement(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${EXPECTED_TYPES[issue.expected] ?? issue.expected}`;
    case 'invalid_format':
      return `must be ${EXPECTED_FORMATS[issue.format] ?? issue.format}`;
    case 'invalid_value':
      return `must be ${issue.values.map(value => quoteText(String(value))).join(' or ')}`;
    case 'too_small':
      return issue.origin in BOUND_UNITS
        ? 'must not be empty'
        : describeBound('at least', issue.minimum, issue.origin);
    case 'too_big':
      return describeBound('at most', issue.maximum, issue.origin);
    default:
      return issue.message;
  }
}

function describeValue(value: unknown): string {
  if (typeof value === 'string' && value !== '') {
    return `, but is ${quoteText(value)}`;
  }
  const isScalar = value === null || typeof value === 'number' || typeof value === 'boolean';
  return isScalar ? `, but is ${String(value)}` : '';
}

/** "Entry 12 (“Guitar”)". */
export function describeRecord(name: CollectionName, index: number, record: unknown): string {
  const label = `${COLLECTIONS[name].singular} ${formatInteger(index + 1)}`;
  const title = getValueAtPath(record, [name === 'events' ? 'taskName' : 'name']);
  return typeof title === 'string' && title !== '' ? `${label} (${quoteText(title)})` : label;
}

/** "“durationSec” must be a number, but is “x”." */
export function describeIssue(issue: z.core.$ZodIssue, record: unknown): string {
  const value = getValueAtPath(record, issue.path);
  const field = issue.path.length > 0 ? quoteText(issue.path.join('.')) : 'it';
  return value === undefined
    ? `${field} is missing.`
    : `${field} ${describeRequirement(issue)}${describeValue(value)}.`;
}
