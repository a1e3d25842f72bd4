import type {AnyObjectSchema} from 'yup';
import type {FeedKind} from '../../../core/catalogue/Feed';

export interface Editable {
  id: string;
  revision: number;
}

/** How one kind of record becomes a form, and goes back to the server. */
export interface RecordForm<Item extends Editable, Values, Input> {
  /** The feed that carries it. */
  feed: FeedKind;
  /** Its route, before the id. */
  path: string;
  /** Casts the form's values to an `Input`. */
  schema: AnyObjectSchema;
  toValues: (item: Item) => Values;
  /** Where less than the whole input is sent. */
  toBody?: (input: Input) => Input;
}

export const asText = (value: string | number | null): string =>
  String(value ?? '');
