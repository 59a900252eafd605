import type { LogEntry } from '../log/schemas';
import type { Figure } from './days';
import type { SectionName } from './report';

type LabelName =
  | 'figures'
  | 'rhythm'
  | 'timeline'
  | 'date'
  | 'sleep'
  | 'feeds'
  | 'milk'
  | 'wet'
  | 'dirty'
  | 'temperature'
  | 'average'
  | 'notLogged'
  | 'soFar'
  | 'fromDayBefore';

/** Everything in the document that depends on the language. All of it is plain text. */
export interface DocumentText {
  language: string;
  title: string;
  childName: string;
  childDetail: string;
  /** The header's facts, such as the age and the period. */
  facts: { label: string; value: string }[];
  /** What the report may lack. */
  warnings: string[];
  figures: Figure[];
  figuresNote: string;
  /** When and from what the document was created. */
  source: string;
  labels: Record<LabelName | SectionName, string>;
  formatDay(instant: number): string;
  formatTime(instant: number): string;
  formatDuration(durationMs: number): string;
  describeEntry(entry: LogEntry): { title: string; detail?: string; value?: string };
}
