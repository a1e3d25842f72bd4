import type {LocalFile} from './LocalFile';

export interface BackendRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as multipart, text parts first. */
  form?: {fields: Record<string, string>; files: Record<string, LocalFile[]>};
  /** A successful answer is a picture, returned as a `data:` address. */
  image?: boolean;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface BackendResponse {
  status: number;
  data: unknown;
}

export interface BackendService {
  /** Resolves with any HTTP answer. Rejects when none came, or on abort. */
  send(request: BackendRequest): Promise<BackendResponse>;
}
