import type {LocalFile} from './LocalFile';

export interface FilePickingService {
  /** A CSV, TSV or XLSX file; null when cancelled. */
  pickSpreadsheet(): Promise<LocalFile | null>;
}
