import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@card-table/protocol';
import { z } from 'zod';
import { VIEWPORTS, type ViewportName } from './viewports';

const positiveNumberSchema = z.coerce.number().positive();
const viewportSchema = z.custom<ViewportName>(
  (name) => typeof name === 'string' && name in VIEWPORTS,
  `Expected one of: ${Object.keys(VIEWPORTS).join(', ')}`,
);

function parseList<Item>(text: string, itemSchema: z.ZodType<Item>): Item[] {
  return text.split(',').map((item) => itemSchema.parse(item));
}

export type CaptureOptions = {
  filters: string[];
  languages: string[];
  fontScales: number[];
  /** Replaces the viewports of every capture. */
  viewports: ViewportName[] | undefined;
  includesKeyboard: boolean;
  checksAccessibility: boolean;
  savesOnlyDefects: boolean;
  deviceScaleFactor: number;
  jobCount: number;
};

export function parseCaptureOptions(args: string[]): CaptureOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      'font-scale': { type: 'string', default: '1' },
      viewports: { type: 'string' },
      keyboard: { type: 'boolean', default: false },
      accessibility: { type: 'boolean', default: false },
      'only-defects': { type: 'boolean', default: false },
      'device-scale': { type: 'string', default: '2' },
      jobs: { type: 'string', default: String(availableParallelism()) },
    },
  });
  return {
    filters: positionals,
    languages: parseList(values.language, z.enum(LANGUAGES)),
    fontScales: parseList(values['font-scale'], positiveNumberSchema),
    viewports: values.viewports ? parseList(values.viewports, viewportSchema) : undefined,
    includesKeyboard: values.keyboard,
    checksAccessibility: values.accessibility,
    savesOnlyDefects: values['only-defects'],
    deviceScaleFactor: positiveNumberSchema.parse(values['device-scale']),
    jobCount: positiveNumberSchema.int().parse(values.jobs),
  };
}
